import { ScheduleForm } from '@features/manage/ScheduleForm';

export function ScheduleEditorScreen() {
    return <ScheduleForm />;
}
