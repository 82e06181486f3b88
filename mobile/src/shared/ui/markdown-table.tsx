import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** Up to this many columns share the width of a phone at the default text size. */
const MAX_FITTED_COLUMN_COUNT = 3;
const MIN_FITTED_COLUMN_WIDTH = 112;
/** A share of the window's width that cuts a column at the edge, which shows that the table scrolls. */
const SCROLLED_COLUMN_RATIO = 0.36;
const GROW_STYLE = { flexGrow: 1 };

/** Fills the available width, and scrolls horizontally where its columns need more. */
export function MarkdownTable({ columnCount, children }: { columnCount: number; children: ReactNode }) {
    const { width, fontScale } = useWindowDimensions();
    const columnWidth = columnCount > MAX_FITTED_COLUMN_COUNT ? width * SCROLLED_COLUMN_RATIO : MIN_FITTED_COLUMN_WIDTH;
    return (
        <View className="overflow-hidden rounded-input border border-muted">
            <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={GROW_STYLE}>
                <View className="grow" style={{ width: columnCount * columnWidth * fontScale }}>
                    {children}
                </View>
            </ScrollView>
        </View>
    );
}
