import type { RiskColour } from '@nookwell/contract';
import { Badge } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { RISK_STYLES } from './risk-styles';

/** `label` replaces the name of the colour. */
export function RiskColourBadge({ colour, label }: { colour: RiskColour; label?: string }) {
    const { t } = useTranslation('assessment');
    const { tone, icon } = RISK_STYLES[colour];
    return <Badge tone={tone} icon={icon} label={label ?? t(`colour.${colour}`)} />;
}

/** The overall level of an assessment. */
export function RiskLevelBadge({ level, isShort = false }: { level: RiskColour; isShort?: boolean }) {
    const { t } = useTranslation('assessment');
    return <RiskColourBadge colour={level} label={isShort ? t(`shortLevel.${level}`) : t(`level.${level}`)} />;
}
