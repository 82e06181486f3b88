import { apiRoutes, isConfidentialByDefault } from '@nookwell/contract';
import { expect, it } from 'vitest';
import { startUpgradedServer } from '../../../test/released/start-upgraded-server.ts';

const server = await startUpgradedServer('1.1.0');
const owner = server.createClient('owner');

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

it("replaces the starter set's advice that an assessment notifies nobody", async () => {
    const { items } = await server.createClient('starterSetOwner').callApi(apiRoutes.listQuestions);

    const options = items.flatMap(question => question.options);
    expect(options.find(({ riskTitle }) => riskTitle === 'Du möchtest jetzt Unterstützung').advice).toMatch(
        /^Danke, dass du das sagst\. Es kann dauern, bis ein Admin diese Antwort sieht\./
    );
});
