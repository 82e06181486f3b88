import { QuestionView } from '@entities/assessment/QuestionView';
import { SupportOffer } from '@features/check-in/SupportOffer';
import { isSignalAnswer } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useInitialFocus } from '@shared/hooks/use-initial-focus';
import { useAnnouncement } from '@shared/lib/accessibility';
import type { QuestionStep } from '@shared/lib/assessment/question-steps';
import { Banner, Button, Hint } from '@shared/ui';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The part of the options that stays in view above the offer of support. */
const OFFER_SCROLL_MARGIN = 160;

interface QuestionStepViewProps {
    step: QuestionStep;
    notices: ReactNode;
    /** `null` clears the answer. */
    onAnswer: (optionId: string | null) => void;
}

/** Mounted once per question, which resets the scroll position and moves the screen reader's focus. */
export function QuestionStepView({
    step: { question, option, changeReason },
    notices,
    onAnswer,
}: QuestionStepViewProps) {
    const { t } = useTranslation('assessment');
    const navigation = useNavigation();
    const headingRef = useInitialFocus();
    const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
    const isMotionReduced = useReducedMotion();

    const offersSupport = option && isSignalAnswer({ ...question, colour: option.riskColour });
    const [initialOptionId] = useState(option?.id);
    const isOfferNew = offersSupport && option.id !== initialOptionId;
    useAnnouncement(isOfferNew ? t('flow.supportTitle') : undefined);

    function revealOffer(offerY: number) {
        if (isOfferNew)
            scrollViewRef.current?.scrollTo({ y: offerY - OFFER_SCROLL_MARGIN, animated: !isMotionReduced });
    }

    // The notice stays after an answer, so that the options do not shift during a press.
    const [noticeReason, setNoticeReason] = useState(changeReason);
    if (changeReason && !noticeReason) setNoticeReason(changeReason);

    return (
        <ScrollView ref={scrollViewRef} tabIndex={0}>
            <View className="gap-3 px-4 pb-6 pt-1">
                {notices}
                {noticeReason && <Banner isAlert icon="info" title={t(`flow.changeReason.${noticeReason}`)} />}
                <QuestionView
                    question={question}
                    selectedOptionId={option?.id}
                    onSelect={onAnswer}
                    headingRef={headingRef}
                />
                {offersSupport && (
                    <View className="gap-3 pt-3" onLayout={event => revealOffer(event.nativeEvent.layout.y)}>
                        <SupportOffer
                            title={t('flow.supportTitle')}
                            message={t('flow.supportMessage')}
                            onRequestSupport={() => navigation.navigate('SupportForm')}
                        />
                    </View>
                )}
                {option && !question.required && (
                    <Button size="small" variant="ghost" label={t('flow.clearAnswer')} onPress={() => onAnswer(null)} />
                )}
                {question.isConfidential && <Hint text={t('flow.confidential')} />}
            </View>
        </ScrollView>
    );
}
