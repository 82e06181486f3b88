import type { ColourToken } from '@shared/constants/colours';

export const TEXT_TONES = {
    default: { token: 'foreground', className: 'text-foreground' },
    muted: { token: 'mutedForeground', className: 'text-muted-foreground' },
    inverse: { token: 'background', className: 'text-background' },
    mutedInverse: { token: 'mutedInverse', className: 'text-muted-inverse' },
    accent: { token: 'accent', className: 'text-accent' },
    danger: { token: 'danger', className: 'text-danger' },
    warning: { token: 'warning', className: 'text-warning' },
    success: { token: 'success', className: 'text-success' },
    onDanger: { token: 'onDangerSolid', className: 'text-on-danger-solid' },
} as const satisfies Record<string, { token: ColourToken; className: string }>;

export type TextTone = keyof typeof TEXT_TONES;

export const STATUS_TONES = {
    neutral: { className: 'bg-muted', textTone: 'default' },
    danger: { className: 'bg-danger-surface', textTone: 'danger' },
    warning: { className: 'bg-warning-surface', textTone: 'warning' },
    success: { className: 'bg-success-surface', textTone: 'success' },
    urgent: { className: 'bg-danger-solid', textTone: 'onDanger' },
} as const satisfies Record<string, { className: string; textTone: TextTone }>;

export type StatusTone = keyof typeof STATUS_TONES;
