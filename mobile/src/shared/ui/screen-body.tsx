import { createContext, use, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';

const BodyHeightContext = createContext(0);

/** The height between the header and the footer. As a `minHeight`, it keeps centred content still under a toast. */
export function useBodyHeight(): number {
    return use(BodyHeightContext);
}

export function ScreenBody({ children }: PropsWithChildren) {
    const [height, setHeight] = useState(0);
    return (
        <View className="flex-1" onLayout={event => setHeight(event.nativeEvent.layout.height)}>
            <BodyHeightContext value={height}>{children}</BodyHeightContext>
        </View>
    );
}
