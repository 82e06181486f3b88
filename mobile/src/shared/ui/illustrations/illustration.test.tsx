import { STANDARD_SECTIONS } from '@nookwell/contract';
import { render, screen } from '@testing-library/react-native';
import { DRAWINGS, getSectionIllustration } from './drawings';
import { Illustration } from './illustration';

test.each(Object.keys(DRAWINGS))('renders %s hidden from screen readers', async name => {
    await render(<Illustration name={name} />);

    expect(screen.toJSON().props['aria-hidden']).toBe(true);
});

test('maps each standard section to its own drawing', () => {
    expect(STANDARD_SECTIONS.map(getSectionIllustration)).toEqual(STANDARD_SECTIONS);
});

test.each(['Garden office', 'training', 'constructor'])(
    'maps the custom section "%s" to the generic drawing',
    section => {
        expect(getSectionIllustration(section)).toBe('section');
    }
);
