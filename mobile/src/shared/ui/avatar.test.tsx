import { render, screen } from '@testing-library/react-native';
import { Avatar } from './avatar';

it.each([
    ['Owner', 'O'],
    ['first middle last', 'FL'],
    ['Employee 10', 'E10'],
    ['Employee 1000', 'E1'],
])('shows %s as %s', async (name, expectedInitials) => {
    await render(<Avatar name={name} />);
    expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
