import { NoQuestionsState } from '@features/assessment/AssessmentEmptyStates';
import { assessmentStateQuery } from '@shared/hooks/assessment/use-assessment-state';
import { useQuestions } from '@shared/hooks/assessment/use-questions';
import { QueryView, Screen, Skeleton } from '@shared/ui';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssessmentSteps } from './AssessmentSteps';

function FlowSkeleton() {
    const { t } = useTranslation();
    return (
        <View accessible role="progressbar" aria-label={t('states.loading')} className="gap-3">
            <Skeleton className="h-1.5" />
            <Skeleton className="mb-4 mt-10 size-36 self-center rounded-full" />
            <Skeleton className="h-6" />
            <Skeleton className="mb-2 h-6 w-3/5" />
            <Skeleton className="h-14" />
            <Skeleton className="h-14" />
            <Skeleton className="h-14" />
        </View>
    );
}

export function AssessmentFlow({ onSubmitted }: { onSubmitted: () => void }) {
    const { t } = useTranslation('assessment');
    const questionsQuery = useQuestions();
    const stateQuery = useQuery(assessmentStateQuery);
    const questions = questionsQuery.data;

    // Without the state, the flow would ask what the server's draft already answers.
    if (questions?.length && stateQuery.data)
        return <AssessmentSteps questions={questions} onSubmitted={onSubmitted} />;

    const refetch = () => Promise.all([questionsQuery.refetch(), stateQuery.refetch()]);
    const { data, error, isFetching } = questions?.length ? stateQuery : questionsQuery;
    return (
        <Screen leading="close" title={t('flow.title')} onRefresh={refetch}>
            <QueryView query={{ data, error, isFetching, refetch }} skeleton={<FlowSkeleton />}>
                {() => <NoQuestionsState />}
            </QueryView>
        </Screen>
    );
}
