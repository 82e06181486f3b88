import { DeleteOrganisationScreen } from '../manage/DeleteOrganisationScreen';
import { InfoPageEditorScreen } from '../manage/InfoPageEditorScreen';
import { InfoPageOrderScreen } from '../manage/InfoPageOrderScreen';
import { InfoPagesScreen } from '../manage/InfoPagesScreen';
import { OrganisationSettingsScreen } from '../manage/OrganisationSettingsScreen';
import { QuestionEditorScreen } from '../manage/QuestionEditorScreen';
import { QuestionOrderScreen } from '../manage/QuestionOrderScreen';
import { QuestionsScreen } from '../manage/QuestionsScreen';
import { RetentionScreen } from '../manage/RetentionScreen';
import { ScheduleEditorScreen } from '../manage/ScheduleEditorScreen';
import { TrainingEditorScreen } from '../manage/TrainingEditorScreen';
import { TrainingListScreen } from '../manage/TrainingListScreen';
import { TransferOwnershipScreen } from '../manage/TransferOwnershipScreen';
import { Stack } from './stack';

export const manageScreens = (
    <Stack.Group>
        <Stack.Screen name="Questions" component={QuestionsScreen} />
        <Stack.Screen name="QuestionEditor" component={QuestionEditorScreen} />
        <Stack.Screen name="QuestionOrder" component={QuestionOrderScreen} />
        <Stack.Screen name="TrainingList" component={TrainingListScreen} />
        <Stack.Screen name="TrainingEditor" component={TrainingEditorScreen} />
        <Stack.Screen name="InfoPages" component={InfoPagesScreen} />
        <Stack.Screen name="InfoPageEditor" component={InfoPageEditorScreen} />
        <Stack.Screen name="InfoPageOrder" component={InfoPageOrderScreen} />
        <Stack.Screen name="ScheduleEditor" component={ScheduleEditorScreen} />
        <Stack.Screen name="OrganisationSettings" component={OrganisationSettingsScreen} />
        <Stack.Screen name="Retention" component={RetentionScreen} />
        <Stack.Screen name="DeleteOrganisation" component={DeleteOrganisationScreen} />
        <Stack.Screen name="TransferOwnership" component={TransferOwnershipScreen} />
    </Stack.Group>
);
