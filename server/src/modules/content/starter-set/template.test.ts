import { findDiagramName, STANDARD_SECTIONS } from '@nookwell/contract';
import { describe, expect, it } from 'vitest';
import { readTemplateGuides } from './template-guides.ts';
import { TEMPLATE_QUESTIONS } from './template-questions.ts';

const MIN_ADVICE_LENGTH = 80;

const guides = await readTemplateGuides('en');
const options = TEMPLATE_QUESTIONS.flatMap(question => question.options);
const riskOptions = options.filter(option => option.riskColour !== 'green');

function getQuestionShare(predicate) {
    return TEMPLATE_QUESTIONS.filter(predicate).length / TEMPLATE_QUESTIONS.length;
}

describe('template questions', () => {
    it('covers the standard sections in order', () => {
        expect([...new Set(TEMPLATE_QUESTIONS.map(question => question.section))]).toEqual(STANDARD_SECTIONS);
    });

    it('has at most 38 questions', () => {
        expect(TEMPLATE_QUESTIONS.length).toBeLessThanOrEqual(38);
    });

    it('gives each workstation question a drawing of its own', () => {
        const drawings = TEMPLATE_QUESTIONS.filter(({ section }) => section !== 'wellbeing').map(
            ({ drawing }) => drawing
        );

        expect([...new Set(drawings)].filter(Boolean)).toEqual(drawings);
    });

    it('gives each question exactly one green option', () => {
        const greenCounts = TEMPLATE_QUESTIONS.map(
            question => question.options.filter(option => option.riskColour === 'green').length
        );

        expect(new Set(greenCounts)).toEqual(new Set([1]));
    });

    it('gives each amber and red option advice and a guide', () => {
        expect(
            riskOptions.filter(option => option.advice.length < MIN_ADVICE_LENGTH || option.guideNames.length === 0)
        ).toEqual([]);
    });

    it('rates every red option as more severe than every amber option', () => {
        expect(riskOptions.filter(option => (option.riskColour === 'red') !== option.severity >= 4)).toEqual([]);
    });

    it.each([0, 1, -1])('has the green option at index %i in 25 to 40 per cent of the questions', index => {
        const share = getQuestionShare(question => question.options.at(index).riskColour === 'green');

        expect(share).toBeGreaterThanOrEqual(0.25);
        expect(share).toBeLessThanOrEqual(0.4);
    });

    it('makes every wellbeing question optional', () => {
        const wellbeingQuestions = TEMPLATE_QUESTIONS.filter(question => question.section === 'wellbeing');

        expect(wellbeingQuestions.filter(question => !question.isOptional)).toEqual([]);
    });

    it.each([
        'Working from a sofa or bed',
        'Persistent pain or tingling',
        'Damaged plug or cable',
        'Signs of electrical overheating',
        'No working smoke alarm',
    ])('rates "%s" red', riskTitle => {
        expect(options.find(option => option.riskTitle === riskTitle).riskColour).toBe('red');
    });

    it.each([
        ['desk', ['table', 'legroom', 'below elbow height', 'mouse', 'walkway', 'fresh air', '16 °C']],
        ['desk', ['tilt', 'hard to read', 'moves smoothly', 'pointer speed', 'forearms', 'noise']],
        ['screen', ['tilt or swivel', 'brightness', 'contrast']],
        ['chair', ['adjustable', 'lower back', '2 to 3 cm', 'footrest', 'tingling', 'adjustments']],
        ['screen', ['eye level', 'arm’s length', 'laptop', 'flicker', 'software', '5 to 10 minutes', 'eye test']],
        ['lighting', ['enough light', 'glare', 'window', 'blind', 'desk lamp']],
        ['electrical', ['Scorch', 'Stop using', 'extension lead', 'soft furnishings', 'Liquids']],
        ['fire', ['each floor', 'monthly', 'way out', 'plan', 'heater', 'first aid']],
        ['wellbeing', ['workload', 'control', 'support', 'relationships', 'role', 'change', 'isolated', 'switch off']],
    ])('covers in section %s the topics %j', (section, expectedTopics) => {
        const text = JSON.stringify(TEMPLATE_QUESTIONS.filter(question => question.section === section));

        expect(expectedTopics.filter(topic => !text.includes(topic))).toEqual([]);
    });
});

describe('template guides', () => {
    it('gives each guide a cover of its own', () => {
        expect(new Set(guides.map(({ cover }) => cover)).size).toBe(guides.length);
    });

    it.each(guides.filter(({ activity }) => !activity))('has diagrams that the app has in $name', ({ markdown }) => {
        const urls = markdown.match(/drawing:\w+/g);

        expect(urls.filter(url => !findDiagramName(url))).toEqual([]);
    });

    it('links each guide from an option', () => {
        expect(new Set(riskOptions.flatMap(option => option.guideNames))).toEqual(
            new Set(guides.map(({ name }) => name))
        );
    });
});
