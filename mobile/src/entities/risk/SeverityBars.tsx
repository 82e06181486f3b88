import type { RiskColour } from '@nookwell/contract';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RISK_STYLES } from './risk-styles';

const SEVERITIES = [1, 2, 3, 4, 5];

export function SeverityBars({ colour, severity }: { colour: RiskColour; severity: number }) {
    const { t } = useTranslation('assessment');
    return (
        <View accessible role="img" aria-label={t('severityOutOf', { severity })} className="flex-row gap-[3px]">
            {SEVERITIES.map(barSeverity => (
                <View
                    key={barSeverity}
                    className={mergeClassNames(
                        'h-3.5 w-[5px] rounded-full',
                        barSeverity <= severity ? RISK_STYLES[colour].chartClassName : 'bg-muted'
                    )}
                />
            ))}
        </View>
    );
}
