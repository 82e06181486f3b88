import { useNavigation } from '@react-navigation/native';
import { useSectionName } from '@shared/hooks/assessment/use-section-name';
import type { WorkplaceItem } from '@shared/lib/assessment/workplace-items';
import { Icon, Row } from '@shared/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { SeverityBars } from './SeverityBars';

export const WorkplaceRow = memo(function WorkplaceRow({ item }: { item: WorkplaceItem }) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const { id, title, colour, severity, status } = item;
    const sectionName = useSectionName()(item.section);
    if (status === null) return <Row title={title} subtitle={sectionName} />;

    const isResolved = status === 'resolved';
    const subtitle = isResolved ? `${sectionName} · ${t('risk.resolved')}` : sectionName;
    return (
        <Row
            title={title}
            subtitle={subtitle}
            label={[title, subtitle, t(`colour.${colour}`), t('severityOutOf', { severity })].join(', ')}
            trailing={
                isResolved ? <Icon name="check" tone="success" /> : <SeverityBars colour={colour} severity={severity} />
            }
            onPress={() => navigation.navigate('RiskItem', { riskItemId: id }, { pop: true })}
        />
    );
});
