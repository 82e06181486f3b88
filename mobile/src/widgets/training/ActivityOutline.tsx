import type { ActivityName } from '@nookwell/contract';
import { ACTIVITIES } from '@shared/constants/activities';
import { Row, RowGroup, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function ActivityOutline({ activityName }: { activityName: ActivityName }) {
    const { t } = useTranslation('activities');
    return (
        <RowGroup title={t('outline')}>
            {ACTIVITIES[activityName].steps.map((step, index) => (
                <Row
                    key={step}
                    leading={
                        <Text tone="muted" className="min-w-4 font-bold">
                            {index + 1}
                        </Text>
                    }
                    title={t(`steps.${step}.title`)}
                />
            ))}
        </RowGroup>
    );
}
