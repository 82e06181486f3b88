import assessment from './locales/en/assessment.json';
import editors from './locales/en/editors.json';

it('names the access request wherever a confidential answer is said to be only counted', () => {
    expect(editors.question.confidentialHint).toContain('access request');
    expect(assessment.flow.confidential).toContain('request for your data');
});
