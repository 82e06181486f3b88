export interface CrisisLines {
    emergencyNumber: string;
    crisisLineName: string;
    crisisLineNumber: string;
}

/** By ISO 3166-1 region code. Numbers are strings, because some start with 0. */
export const CRISIS_LINES: Record<string, CrisisLines> = {
    GB: { emergencyNumber: '999', crisisLineName: 'Samaritans', crisisLineNumber: '116 123' },
    IE: { emergencyNumber: '112', crisisLineName: 'Samaritans', crisisLineNumber: '116 123' },
    US: { emergencyNumber: '911', crisisLineName: '988 Lifeline', crisisLineNumber: '988' },
    CA: { emergencyNumber: '911', crisisLineName: '9-8-8 Helpline', crisisLineNumber: '988' },
    AU: { emergencyNumber: '000', crisisLineName: 'Lifeline', crisisLineNumber: '13 11 14' },
    NZ: { emergencyNumber: '111', crisisLineName: 'Need to talk?', crisisLineNumber: '1737' },
    DE: { emergencyNumber: '112', crisisLineName: 'TelefonSeelsorge', crisisLineNumber: '0800 111 0 111' },
    FR: { emergencyNumber: '112', crisisLineName: 'Prévention du suicide', crisisLineNumber: '3114' },
    ES: { emergencyNumber: '112', crisisLineName: 'Línea 024', crisisLineNumber: '024' },
};
