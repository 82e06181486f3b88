import { AssessmentDetailScreen } from '../assessment/AssessmentDetailScreen';
import { AssessmentHistoryScreen } from '../assessment/AssessmentHistoryScreen';
import { AssessmentScreen } from '../assessment/AssessmentScreen';
import { RiskAssessmentScreen } from '../assessment/RiskAssessmentScreen';
import { RiskItemScreen } from '../assessment/RiskItemScreen';
import { RiskRecordScreen } from '../compliance/RiskRecordScreen';
import { InfoPageScreen } from '../info/InfoPageScreen';
import { ActivityScreen } from '../training/ActivityScreen';
import { TrainingItemScreen } from '../training/TrainingItemScreen';
import { Stack } from './stack';

export const assessmentScreens = (
    <Stack.Group>
        <Stack.Screen name="Assessment" component={AssessmentScreen} />
        <Stack.Screen name="RiskAssessment" component={RiskAssessmentScreen} />
        <Stack.Screen name="RiskItem" component={RiskItemScreen} />
        <Stack.Screen name="RiskRecord" component={RiskRecordScreen} />
        <Stack.Screen name="AssessmentHistory" component={AssessmentHistoryScreen} />
        <Stack.Screen name="AssessmentDetail" component={AssessmentDetailScreen} />
        {/* A back swipe from anywhere on the screen would conflict with the video's seek bar. */}
        <Stack.Screen
            name="TrainingItem"
            component={TrainingItemScreen}
            options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="InfoPage" component={InfoPageScreen} />
    </Stack.Group>
);
