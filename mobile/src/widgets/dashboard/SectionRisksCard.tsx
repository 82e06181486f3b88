import { SectionRiskBar } from '@entities/dashboard/SectionRiskBar';
import type { Dashboard } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { Card, SectionHeading } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_SECTION_COUNT = 3;

/** The sections with the most red items. Renders nothing without an open risk. */
export function SectionRisksCard({ sections }: { sections: Dashboard['openRisksBySection'] }) {
    const { t } = useTranslation(['dashboard', 'reports']);
    const navigation = useNavigation();
    if (sections.length === 0) return null;

    const shownSections = sections.slice(0, MAX_SECTION_COUNT);
    const maximumCount = Math.max(...shownSections.map(({ redCount, amberCount }) => redCount + amberCount));
    return (
        <Card className="gap-0 pb-3 pt-1">
            <SectionHeading
                title={t('reports:risks.title')}
                action={{ label: t('risks.seeAll'), onPress: () => navigation.navigate('OpenRisks') }}
            />
            {shownSections.map(risks => (
                <SectionRiskBar
                    key={risks.section}
                    risks={risks}
                    maximumCount={maximumCount}
                    onPress={() => navigation.navigate('OpenRisks', { section: risks.section })}
                />
            ))}
        </Card>
    );
}
