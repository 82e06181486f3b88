import { getAssessmentExpiry } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { useAssessmentSummary } from '@shared/hooks/assessment/use-assessment-summary';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useMe } from '@shared/hooks/session';
import { useIsLargeText } from '@shared/hooks/theme/use-is-large-text';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { Card, FadeIn, Icon, Text, type IconName } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const QUESTIONS_PER_MINUTE = 5;

interface TileProps {
    index: number;
    icon: IconName;
    title: string;
    caption: string;
    /** Outlines the tile, for one that needs no attention. */
    isMuted?: boolean;
    /** Puts the icon beside the text. */
    isFullWidth?: boolean;
    onPress: () => void;
}

function Tile({ index, icon, title, caption, isMuted = false, isFullWidth = false, onPress }: TileProps) {
    const isLargeText = useIsLargeText();
    const tone = isMuted ? 'muted' : 'default';
    const textClassName = isFullWidth ? undefined : 'text-center';
    return (
        <FadeIn index={index} className="flex-1">
            <Card
                label={`${title} ${caption}`}
                onPress={onPress}
                containerClassName="grow"
                tone={isMuted ? 'surface' : 'card'}
                className={mergeClassNames(
                    isFullWidth ? 'flex-row items-center gap-4' : 'items-center gap-2.5 px-3',
                    isMuted && 'border border-muted'
                )}
            >
                {!isLargeText && <Icon name={icon} size={34} tone={tone} />}
                <View className={isFullWidth ? 'flex-1' : 'gap-1 self-stretch'}>
                    <Text variant="title" tone={tone} className={textClassName}>
                        {title}
                    </Text>
                    <Text variant="caption" tone="muted" className={textClassName}>
                        {isFullWidth ? caption.replace('\n', ' ') : caption}
                    </Text>
                </View>
            </Card>
        </FadeIn>
    );
}

export function AssessmentTile({ isFullWidth }: { isFullWidth: boolean }) {
    const { t } = useTranslation('home');
    const navigation = useNavigation();
    const { formatDate } = useFormatters();
    const { organisation, user } = useMe();
    const { hasDraft, questionCount, answeredCount } = useAssessmentSummary();
    const { assessment, dueReason } = useLatestAssessment();
    const submittedAt = hasDraft || dueReason ? null : assessment?.submittedAt;
    const expiresAt = submittedAt
        ? getAssessmentExpiry(submittedAt, organisation.assessmentValidityDays, user.reviewDueAt)
        : null;

    function getCaption(): string {
        if (expiresAt) return t('assessment.currentUntil', { date: formatDate(expiresAt) });
        if (questionCount === 0) return t('assessment.generic');
        if (hasDraft) return t('assessment.progress', { answeredCount, questionCount });
        return t('assessment.size', { count: questionCount, minutes: Math.ceil(questionCount / QUESTIONS_PER_MINUTE) });
    }

    return (
        <Tile
            index={2}
            isFullWidth={isFullWidth}
            icon={expiresAt ? 'check-circle' : 'clipboard'}
            title={t(hasDraft ? 'assessment.continue' : 'assessment.start')}
            caption={getCaption()}
            isMuted={expiresAt !== null}
            onPress={() => navigation.navigate('Assessment')}
        />
    );
}

export function SupportTile() {
    const { t } = useTranslation(['home', 'support']);
    const navigation = useNavigation();
    return (
        <Tile
            index={1}
            icon="life-buoy"
            title={t('support:title')}
            caption={t('supportCaption')}
            onPress={() => navigation.navigate('SupportForm')}
        />
    );
}

/** Replaces `SupportTile` in a short window. Its outline separates it from the cards that scroll behind it. */
export function SupportButton() {
    const { t } = useTranslation('support');
    const navigation = useNavigation();
    return (
        <Card
            tone="surface"
            label={t('title')}
            onPress={() => navigation.navigate('SupportForm')}
            className="min-h-14 flex-row items-center justify-center gap-2.5 rounded-[28px] border-2 border-foreground py-2"
        >
            <Icon name="life-buoy" size={24} />
            <Text variant="title" className="shrink">
                {t('title')}
            </Text>
        </Card>
    );
}
