import { apiRoutes, isConfidentialByDefault } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startUpgradedServer } from '../../../test/released/start-upgraded-server.ts';

const owner = (await startUpgradedServer('1.1.0')).createClient('owner');

it('gives each released question the default of its section for isConfidential', async () => {
    const { items } = await owner.callApi(apiRoutes.listQuestions, { query: { includeRetired: 'true' } });

    expect(items.map(question => question.isConfidential)).toEqual(
        items.map(({ section }) => isConfidentialByDefault(section))
    );
    expect(new Set(items.map(question => question.isConfidential)).size).toBe(2);
});

it('saves the released settings unchanged, with their phone number', async () => {
    const { organisation } = await owner.callApi(apiRoutes.getMe);

    expect(await owner.callApi(apiRoutes.updateOrganisation, { body: organisation })).toEqual({
        ...organisation,
        version: 2,
    });
});
