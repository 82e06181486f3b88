import { DIAGRAM_NAMES } from '@nookwell/contract';
import { i18n } from '@shared/config/i18n';
import { findUnopenableAddresses } from '@shared/lib/markdown';
import { render, screen } from '@testing-library/react-native';
import { MarkdownView } from '../markdown-view';
import { Diagram } from './diagram';

afterEach(() => i18n.changeLanguage('en'));

test.each(DIAGRAM_NAMES)('has one marker for each label of %s', async name => {
    await render(<Diagram name={name} />);

    const markerLetters = screen
        .getAllByTestId(/^marker-/, { includeHiddenElements: true })
        .map(marker => marker.props.testID.at(-1));
    expect(markerLetters.sort()).toEqual(
        Object.keys(i18n.t(`drawings:diagrams.${name}.labels`, { returnObjects: true }))
    );
});

test("renders a diagram in Markdown with a description and labels in the reader's language", async () => {
    await i18n.changeLanguage('de');
    await render(<MarkdownView markdown="![](drawing:chairHeight)" />);

    expect(screen.getByRole('img', { name: /waagerechten Unterarmen/ })).toBeOnTheScreen();
    expect(screen.getByText('Schultern locker')).toBeOnTheScreen();
    await screen.unmount();
});

test('reports only the diagram addresses that name no diagram', () => {
    expect(findUnopenableAddresses('![](drawing:wrists) ![](drawing:wrist)')).toEqual(['drawing:wrist']);
});
