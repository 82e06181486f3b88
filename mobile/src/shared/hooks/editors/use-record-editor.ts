import { ApiError, NetworkError } from '@shared/api/errors';
import type { SaveState } from '@shared/hooks/forms/use-discard-guard';
import { useSchemaForm } from '@shared/hooks/forms/use-schema-form';
import { isSameValue } from '@shared/lib/editors/is-same-value';
import { mergeEdits, type ConflictChoices, type EditSide, type FieldConflict } from '@shared/lib/editors/merge-edits';
import { createRecordWriter, type RecordApi, type VersionedRecord } from '@shared/lib/editors/record-writer';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';

const MAX_ATTEMPT_COUNT = 3;

export interface RecordEditorOptions<Stored extends VersionedRecord, Values extends FieldValues, Body> {
    /** From `useFreshRecord`. Undefined creates a record. */
    record: Stored | undefined;
    api: RecordApi<Stored, NoInfer<Body>>;
    schema: z.ZodType<Body, Values>;
    getValues: (record: Stored) => NoInfer<Values>;
    /** The values of a new record. */
    initialValues?: NoInfer<Values>;
    /** Adapts older values to the stored ones before a merge. */
    alignValues?: (values: Values, latestValues: Values) => Values;
    /** See `useSchemaForm`. */
    formatMessages?: Record<string, string>;
}

/** `savedWithNewerEdits`: the form was edited during the request. `invalid`: the merged values fail the schema. */
export type SaveOutcome<Stored> =
    | { status: 'saved' | 'savedWithNewerEdits' | 'invalid' | 'deleted' }
    | { status: 'conflict'; latestRecord: Stored; conflicts: FieldConflict[] };

function getSaveState({ isPending, error }: { isPending: boolean; error: unknown }): SaveState {
    if (isPending) return 'saving';
    return error instanceof NetworkError ? 'unconfirmed' : 'unsaved';
}

/** A form on a versioned record. A save merges the changes that others have made since, or returns their conflicts. */
export function useRecordEditor<Stored extends VersionedRecord, Values extends FieldValues, Body extends object>(
    {
        record,
        api,
        schema,
        getValues,
        initialValues,
        alignValues = values => values,
        formatMessages,
    }: RecordEditorOptions<Stored, Values, Body>,
    onSaveSettled: (outcome: SaveOutcome<Stored> | undefined, error: unknown) => void
) {
    const getBaseValues = (base: Stored | undefined) => (base ? getValues(base) : initialValues!);
    const form = useSchemaForm(schema, getBaseValues(record) as DefaultValues<Values>, formatMessages);
    const { isDirty } = form.formState;
    const getBody = (values: Values) => schema.safeParse(values).data;
    const [writeRecord] = useState(() => createRecordWriter(api, stored => getBody(getValues(stored))));
    // The stored record that the form's edits are relative to.
    const [baseRecord, setBaseRecord] = useState(record);
    const [isDeleted, setIsDeleted] = useState(false);
    const [choices, setChoices] = useState<ConflictChoices>({});

    function rebaseForm(latestRecord: Stored, values?: Values) {
        setBaseRecord(latestRecord);
        setIsDeleted(false);
        // A reset remounts the items of a field array, which would take the focus from someone who is typing.
        if (values && !isSameValue(values, form.getValues())) form.reset(values);
        form.resetDefaultValues(getValues(latestRecord));
    }

    function mergeForm(base: Stored | undefined, latestRecord: Stored, conflictChoices?: ConflictChoices) {
        const remote = getValues(latestRecord);
        const local = alignValues(form.getValues(), remote);
        return mergeEdits({ base: alignValues(getBaseValues(base), remote), local, remote }, conflictChoices);
    }

    async function saveForm(base: Stored | undefined, attemptCount = 1): Promise<SaveOutcome<Stored>> {
        if (attemptCount > MAX_ATTEMPT_COUNT) throw new ApiError(409, 'edit_conflict');
        const body = getBody(form.getValues());
        if (!body) {
            await form.trigger();
            return { status: 'invalid' };
        }

        const result = await writeRecord(base, body);
        if (result.status === 'deleted') {
            setBaseRecord(undefined);
            setIsDeleted(true);
            return result;
        }
        if (result.status === 'saved') {
            await api.refreshQueries();
            rebaseForm(result.record);
            return { status: isSameValue(getBody(form.getValues()), body) ? 'saved' : 'savedWithNewerEdits' };
        }

        const merge = result.status === 'changed' ? mergeForm(base, result.record) : undefined;
        if (merge?.conflicts.length)
            return { status: 'conflict', latestRecord: result.record, conflicts: merge.conflicts };
        rebaseForm(result.record, merge?.values);
        return saveForm(result.record, attemptCount + 1);
    }

    const saveMutation = useMutation({
        mutationFn: (base: Stored | undefined) => saveForm(base),
        onMutate: () => setChoices({}),
        onSettled: (outcome, error) => {
            // The lists behind the editor may lack another person's change, or a save whose response was lost.
            if (outcome?.status !== 'saved') void api.refreshQueries();
            onSaveSettled(outcome, error);
        },
    });
    const outcome = saveMutation.data;
    const conflict = outcome?.status === 'conflict' ? outcome : undefined;
    const saveState = getSaveState(saveMutation);

    const showRefetchedRecord = useEffectEvent((latestRecord: Stored) => {
        const isUnedited = !isDirty && saveMutation.isIdle;
        if (isUnedited && latestRecord !== baseRecord) rebaseForm(latestRecord, getValues(latestRecord));
    });
    useEffect(() => {
        // eslint-disable-next-line react-hooks/set-state-in-effect -- baseRecord must change with the form's external store.
        if (record) showRefetchedRecord(record);
    }, [record]);

    return {
        form,
        /** Undefined until a new record is saved, and after `isDeleted`. */
        record: baseRecord,
        /** Someone else has deleted the record, so the next save creates one. */
        isDeleted,
        conflict,
        status: outcome?.status,
        error: saveMutation.error,
        saveState,
        hasUnsavedEdits: outcome?.status !== 'saved' && (isDirty || isDeleted || saveState !== 'unsaved'),
        saveEdits: (onInvalid?: () => void) => form.handleSubmit(() => saveMutation.mutate(baseRecord), onInvalid)(),
        choices,
        chooseSide: (key: string, side: EditSide) => setChoices({ ...choices, [key]: side }),
        saveChoices() {
            if (!conflict) return;
            rebaseForm(conflict.latestRecord, mergeForm(baseRecord, conflict.latestRecord, choices).values);
            saveMutation.mutate(conflict.latestRecord);
        },
        dismissConflict: () => saveMutation.reset(),
    };
}

/** The part of an editor that does not depend on the kind of record. */
export type EditorState = Omit<ReturnType<typeof useRecordEditor<VersionedRecord, FieldValues, object>>, 'form'>;
