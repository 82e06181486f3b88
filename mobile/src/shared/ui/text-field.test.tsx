import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from './text-field';

it('counts an emoji as one character', async () => {
    await render(<TextField multiline label="Note" value="🙂🙂" maxCharacters={2} />);
    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
});

it('keeps text over the limit and shows an error', async () => {
    await render(<TextField label="Note" value="abc" maxCharacters={2} />);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('abc');
    expect(screen.getByRole('alert')).toHaveTextContent('Use 2 characters or fewer.');
});

it('announces its error', async () => {
    await render(<TextField label="Note" value="" error="Please fill this in." />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Please fill this in.');
});
