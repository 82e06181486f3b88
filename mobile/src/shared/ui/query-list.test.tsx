import { NetworkError } from '@shared/api/errors';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { QueryList } from './query-list';
import { Row } from './row';
import { Text } from './text';

const createItems = itemCount => Array.from({ length: itemCount }, (_, index) => ({ id: `Item ${index}` }));

async function renderList(queryState) {
    const query = {
        data: undefined,
        error: null,
        isFetching: false,
        refetch: jest.fn(),
        fetchNextPage: jest.fn(),
        ...queryState,
    };
    await render(
        <QueryList query={query} renderItem={item => <Row title={item.id} />} empty={<Text>No items</Text>} />
    );
    return query;
}

beforeEach(() => {
    jest.useFakeTimers();
    onlineManager.setOnline(true);
});
afterEach(() => jest.useRealTimers());

it('shows the skeleton, not the empty state, while loading', async () => {
    await renderList({ isFetching: true });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('No items')).toBeNull();
});

it('refetches from the error state', async () => {
    const query = await renderList({ error: new NetworkError() });
    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(query.refetch).toHaveBeenCalledTimes(1);
});

it('shows the offline state without data or a connection', async () => {
    onlineManager.setOnline(false);
    await renderList({ error: new NetworkError() });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

it('keeps the rows after a failed refetch', async () => {
    await renderList({ data: createItems(1), error: new NetworkError() });
    expect(screen.getByText('Item 0')).toBeOnTheScreen();
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

it('retries a failed next page', async () => {
    const query = await renderList({
        data: createItems(1),
        error: new NetworkError(),
        hasNextPage: true,
        isFetchNextPageError: true,
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('mounts only the first rows of 10,000', async () => {
    await renderList({ data: createItems(10_000) });
    expect(screen.getAllByText(/^Item/).length).toBeLessThan(30);
});
