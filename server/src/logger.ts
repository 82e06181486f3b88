import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorSummary {
    type: string;
    code?: string;
    /** The SMTP status code. */
    responseCode?: number;
    /** The SMTP command that failed, without its arguments. */
    command?: string;
    constraint?: string;
    stackFrames?: string[];
}

/** Omits the message and details: PostgreSQL, SMTP and zod errors quote the values that caused them. */
export function summariseError(error: unknown): ErrorSummary {
    if (!(error instanceof Object)) return { type: typeof error };
    const {
        code,
        responseCode,
        command,
        constraint,
        message = '',
        stack = '',
    } = error as Partial<Error> & ErrorSummary;
    const stackFrames = stack
        .replace(message, '')
        .split('\n')
        .filter(line => line.startsWith('    at '))
        .map(line => line.trim());
    return { type: error.constructor.name, code, responseCode, command, constraint, stackFrames };
}

/** Log failures as `logger.error({ error }, 'Constant message')`, so that `summariseError` applies. */
export function createLogger(destination: DestinationStream = process.stdout): Logger {
    return pino({ serializers: { error: summariseError, err: summariseError } }, destination);
}
