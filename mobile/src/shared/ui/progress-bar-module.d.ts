// The library documents this import, which excludes its other indicators, but declares no types for it.
declare module 'react-native-progress/Bar' {
    export { Bar as default } from 'react-native-progress';
}
