import type { Option, TrainingItem } from '@nookwell/contract';
import type { Generated, JSONColumnType } from 'kysely';

interface QuestionsTable {
    id: Generated<string>;
    orgId: string;
    section: string;
    text: string;
    order: number;
    required: boolean;
    retired: Generated<boolean>;
    isConfidential: boolean;
    drawing: string | null;
    options: JSONColumnType<Option[]>;
    createdAt: Generated<string>;
    version: Generated<number>;
    localId: string | null;
}

interface TrainingItemsTable {
    id: Generated<string>;
    orgId: string;
    type: TrainingItem['type'];
    title: string;
    videoUrl: string | null;
    markdown: string | null;
    durationMin: number | null;
    cover: string | null;
    activity: string | null;
    version: Generated<number>;
    /** The row of a deleted item stays, without its content, as the title of its completions. */
    deletedAt: string | null;
    localId: string | null;
}

interface TrainingCompletionsTable {
    userId: string;
    trainingId: string;
    completedAt: string;
}

interface InfoPagesTable {
    id: Generated<string>;
    orgId: string;
    title: string;
    markdown: string;
    position: number;
    version: Generated<number>;
    localId: string | null;
}

export interface ContentTables {
    questions: QuestionsTable;
    trainingItems: TrainingItemsTable;
    trainingCompletions: TrainingCompletionsTable;
    infoPages: InfoPagesTable;
}
