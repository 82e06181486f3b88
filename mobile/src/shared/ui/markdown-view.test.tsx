import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { renderScreen } from '../../../test/render-screen';
import { pressButton } from '../../../test/user-actions';
import { MarkdownView } from './markdown-view';

const renderMarkdown = markdown => renderScreen(() => <MarkdownView markdown={markdown} />);
const findImages = () => screen.container.queryAll(node => node.type === 'Image');

test('shows HTML as text', async () => {
    await renderMarkdown('<b onclick="run()">Bold</b>');

    expect(screen.getByText('<b onclick="run()">Bold</b>')).toBeOnTheScreen();
});

test('shows every paragraph of a long text', async () => {
    await renderMarkdown('A paragraph\n\n'.repeat(100));

    expect(screen.getAllByText('A paragraph')).toHaveLength(100);
});

test.each([
    ['https://example.com/a', 'https://example.com/a'],
    ['HTTPS://example.com/A', 'https://example.com/A'],
    ['mailto:people@example.com', 'mailto:people@example.com'],
    ['tel:02079460000', 'tel:02079460000'],
])('opens the link %s', async (url, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderMarkdown(`[Contact](${url})`);

    await fireEvent.press(screen.getByRole('link', { name: 'Contact' }));

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test.each(['http://example.com', 'javascript:run()', 'nookwell://join/ABCD2345', 'sms:123', '/relative'])(
    'renders %s without a link',
    async url => {
        await renderMarkdown(`[Contact](${url})`);

        expect(screen.getByText(/Contact/)).toBeOnTheScreen();
        expect(screen.queryByRole('link')).toBeNull();
    }
);

test.each([
    ['See www.example.com today', 'See www.example.com today'],
    ['See http://example.com/a today', 'See http://example.com/a today'],
    ['See [the portal](www.example.com) today', 'See the portal (www.example.com) today'],
    ['See [the portal](http://example.com/größe) today', 'See the portal (http://example.com/größe) today'],
    ['See [www.example.com](www.example.com) today', 'See www.example.com today'],
])('shows the address of %j once', async (markdown, expectedText) => {
    await renderMarkdown(markdown);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each(['**Call  \nnow**', '**Call\\\nnow**', '**Call\nnow**', '[Call  \nnow](tel:112)'])(
    'keeps the line break of %j inside its text',
    async markdown => {
        await renderMarkdown(markdown);

        expect(screen.getByText('Call\nnow', { normalizer: text => text })).toBeOnTheScreen();
    }
);

test('shows the link around an image as an address', async () => {
    await renderMarkdown('[![A desk](https://example.com/desk.png)](https://example.com/shop)');

    expect(screen.getByRole('link', { name: 'https://example.com/shop' })).toBeOnTheScreen();
});

test('loads a remote image only after a tap', async () => {
    jest.spyOn(Image, 'getSize').mockImplementation((_url, onSuccess) => onSuccess(4, 3));
    await renderMarkdown('![A desk](https://example.com/desk.png)');
    expect(findImages()).toHaveLength(0);

    await pressButton(/Tap to load from example.com/);

    expect(findImages()).toHaveLength(1);
});

test('shows only the description of an image that is not https', async () => {
    await renderMarkdown('![A desk](http://example.com/desk.png)');

    expect(screen.getByText('A desk')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
});

test('numbers a list inside a bulleted list from its start', async () => {
    await renderMarkdown('- Outer\n\n  3. Third\n  4. Fourth');

    expect(screen.getAllByText(/^(•|\d\.)$/).map(marker => marker.props.children)).toEqual(['•', '3.', '4.']);
});

test('renders every kind of block', async () => {
    await renderMarkdown(
        '# Title\n\n> Quote\n\n---\n\n| A |\n| - |\n| Cell |\n\n```\ncode\n```\n\n**a  \nb** ~~c~~ *d* `e`'
    );

    expect(screen.getByRole('heading', { name: 'Title' })).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Quote|Cell|code)$/)).toHaveLength(3);
});
