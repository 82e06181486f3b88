// Lays out a rendered tree as a phone does: with NativeWind's native styles, and Yoga with React Native's errata.
import { screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { Align, Edge, Errata, FlexDirection, Gutter, loadYoga, Overflow, PositionType, Wrap } from 'yoga-layout/load';

const WINDOW_SIZE = { width: 390, height: 844 };
/** The average glyph width, as a share of the font size. */
const GLYPH_WIDTH_RATIO = 0.55;
const ALIGNMENTS = { center: Align.Center, 'flex-start': Align.FlexStart, 'flex-end': Align.FlexEnd };
const SIZE_PROPERTY = /^(width|height|(min|max)(Width|Height)|flex(Grow|Shrink|Basis)?)$/;
const EDGE_PROPERTY = /^(margin|padding)(.*)$/;

const capitaliseName = (name: string) => name[0].toUpperCase() + name.slice(1);
const getText = element => (typeof element === 'string' ? element : element.children.map(getText).join(''));

let css: string;

/** Call it in each test before rendering, because the interop's test module resets the styles. */
export function registerNativeStyles() {
    css ??= execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
        cwd: path.join(__dirname, '..'),
        env: { ...process.env, NATIVEWIND_OS: Platform.OS },
        encoding: 'utf8',
        stdio: 'pipe',
    });
    // The interop reads React Native's deprecated ImageBackground, which warns.
    jest.mocked(console.warn).withImplementation(() => undefined, setupAllComponents);
    registerCSS(css, { inlineRem: 16 });
}

/** Sets the properties that affect sizes. */
function applyStyle(node, style) {
    for (const [name, value] of Object.entries(style)) {
        const [, edgeProperty, edge] = EDGE_PROPERTY.exec(name) ?? [];
        if (edgeProperty) node[`set${capitaliseName(edgeProperty)}`](Edge[edge || 'All'], value);
        else if (SIZE_PROPERTY.test(name)) node[`set${capitaliseName(name)}`](value);
    }
    if (style.flexDirection === 'row') node.setFlexDirection(FlexDirection.Row);
    if (style.flexWrap === 'wrap') node.setFlexWrap(Wrap.Wrap);
    if (style.position === 'absolute') node.setPositionType(PositionType.Absolute);
    if (style.alignItems) node.setAlignItems(ALIGNMENTS[style.alignItems] ?? Align.Stretch);
    if (style.alignSelf) node.setAlignSelf(ALIGNMENTS[style.alignSelf] ?? Align.Stretch);
    node.setGap(Gutter.Row, style.rowGap);
    node.setGap(Gutter.Column, style.columnGap);
}

function measureText(text: string, { fontSize, lineHeight = fontSize }, maxWidth: number) {
    const textWidth = text.length * fontSize * GLYPH_WIDTH_RATIO;
    const width = Math.min(textWidth, maxWidth || Infinity);
    return { width, height: Math.ceil(textWidth / width - 0.01) * lineHeight };
}

/** Returns the sizes of the rendered `elements`. */
export async function calculateSizes(...elements) {
    const Yoga = await loadYoga();
    const config = Yoga.Config.create();
    config.setErrata(Errata.All);
    const nodesByElement = new Map();

    function createNode(element) {
        const node = Yoga.Node.create(config);
        const style = StyleSheet.flatten(element.props.style) ?? {};
        nodesByElement.set(element, node);
        applyStyle(node, style);
        if (element.type === 'RCTScrollView') node.setOverflow(Overflow.Scroll);
        if (element.type === 'Text') node.setMeasureFunc(width => measureText(getText(element), style, width));
        else element.children.forEach((child, index) => node.insertChild(createNode(child), index));
        return node;
    }

    const root = createNode(screen.root);
    root.calculateLayout(WINDOW_SIZE.width, WINDOW_SIZE.height);
    const sizes = elements.map(element => {
        const { width, height } = nodesByElement.get(element).getComputedLayout();
        return { width, height };
    });
    root.freeRecursive();
    return sizes;
}
