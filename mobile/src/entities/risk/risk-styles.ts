import type { RiskColour } from '@nookwell/contract';
import type { ColourToken } from '@shared/constants/colours';
import type { IconName, StatusTone } from '@shared/ui';

export const RISK_STYLES = {
    red: { tone: 'danger', icon: 'alert-octagon', chartColour: 'chartRed', chartClassName: 'bg-chart-red' },
    amber: { tone: 'warning', icon: 'alert-triangle', chartColour: 'chartAmber', chartClassName: 'bg-chart-amber' },
    green: { tone: 'success', icon: 'check-circle', chartColour: 'chartGreen', chartClassName: 'bg-chart-green' },
} as const satisfies Record<
    RiskColour,
    { tone: StatusTone; icon: IconName; chartColour: ColourToken; chartClassName: string }
>;
