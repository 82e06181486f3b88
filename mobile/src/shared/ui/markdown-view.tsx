import { findDiagramName } from '@nookwell/contract';
import { useOpenUrl } from '@shared/hooks/use-open-url';
import { formatAddress, getOpenableUrl, markdownParser } from '@shared/lib/markdown';
import { mergeClassNames } from '@shared/lib/merge-class-names';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { Text as InlineText, Platform, View } from 'react-native';
import Markdown, { type ASTNode, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { Diagram } from './illustrations';
import { MarkdownImage } from './markdown-image';
import { MarkdownTable } from './markdown-table';
import { Text } from './text';

/** Exceeds the number of blocks that fit in the viewport. */
const INITIAL_BLOCK_COUNT = 20;
const CODE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

function getPlainText({ content, children }: ASTNode): string {
    return content + children.map(getPlainText).join('');
}

function OpenableLink({ url, children }: { url: string; children: ReactNode }) {
    const openUrl = useOpenUrl();
    return (
        <InlineText role="link" className="text-accent underline" onPress={() => openUrl(url)}>
            {children}
        </InlineText>
    );
}

/** A link that does not open shows its address, unless its text is that address. */
function renderLink(node: ASTNode, children: ReactNode[]) {
    const url = getOpenableUrl(node.attributes.href);
    if (url) {
        return (
            <OpenableLink key={node.key} url={url}>
                {children}
            </OpenableLink>
        );
    }
    const address = formatAddress(node.attributes.href);
    const isAddressVisible = node.markup === 'linkify' || getPlainText(node).includes(address);
    return (
        <InlineText key={node.key}>
            {children}
            {!isAddressVisible && ` (${address})`}
        </InlineText>
    );
}

/** A tap on a linked image loads the image, so the link follows it as an address. */
function renderLinkedImage(node: ASTNode, children: ReactNode[]) {
    const url = getOpenableUrl(node.attributes.href);
    const address = formatAddress(node.attributes.href);
    return (
        <View key={node.key}>
            {children}
            <Text variant="caption">{url ? <OpenableLink url={url}>{address}</OpenableLink> : address}</Text>
        </View>
    );
}

function renderImage({ key, attributes: { src, alt } }: ASTNode) {
    const diagramName = findDiagramName(src);
    if (diagramName) return <Diagram key={key} name={diagramName} caption={alt} />;
    return <MarkdownImage key={key} url={src} description={alt} />;
}

function renderTable(node: ASTNode, children: ReactNode[]) {
    const headerRow = node.children[0]?.children[0];
    return (
        <MarkdownTable key={node.key} columnCount={headerRow?.children.length ?? 1}>
            {children}
        </MarkdownTable>
    );
}

/** Renders `INITIAL_BLOCK_COUNT` blocks synchronously, and the rest in a deferred render. */
function MarkdownBody({ blocks }: { blocks: ReactNode[] }) {
    const blockCount = useDeferredValue(Infinity, INITIAL_BLOCK_COUNT);
    return <View className="gap-3">{blocks.slice(0, blockCount)}</View>;
}

function createBlockRule(className: string): RenderFunction {
    return function renderBlock(node, children) {
        return (
            <View key={node.key} className={className}>
                {children}
            </View>
        );
    };
}

function createInlineRule(className: string): RenderFunction {
    return function renderInline(node, children) {
        return (
            <InlineText key={node.key} className={className}>
                {children}
            </InlineText>
        );
    };
}

function renderTextGroup(node: ASTNode, children: ReactNode[], [parent]: ASTNode[]) {
    const parentType = parent?.type ?? '';
    if (parentType.startsWith('heading')) {
        const variant = parentType === 'heading1' || parentType === 'heading2' ? 'header' : 'title';
        return (
            <Text key={node.key} role="heading" variant={variant} className={parent?.index ? 'pt-3' : 'pt-0'}>
                {children}
            </Text>
        );
    }
    const isTableCell = parentType === 'th' || parentType === 'td';
    return (
        <Text
            key={node.key}
            variant={isTableCell ? 'caption' : 'body'}
            className={mergeClassNames(parentType === 'th' && 'font-bold', !isTableCell && 'leading-[1.5625rem]')}
        >
            {children}
        </Text>
    );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]) {
    const marker = list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}.` : '•';
    return (
        <View key={node.key} className="flex-row gap-2">
            <Text className="min-w-5 text-center font-bold leading-[1.5625rem]">{marker}</Text>
            <View className="flex-1 gap-2">{children}</View>
        </View>
    );
}

function renderCodeBlock(node: ASTNode) {
    return (
        <View key={node.key} className="rounded-input bg-card p-4">
            <Text variant="caption" style={CODE_STYLE}>
                {node.content.trimEnd()}
            </Text>
        </View>
    );
}

const RENDER_RULES: RenderRules = {
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, createBlockRule('gap-1')])),
    body: (node, children) => <MarkdownBody key={node.key} blocks={children} />,
    paragraph: createBlockRule('gap-0'),
    blockquote: createBlockRule('gap-2 rounded-input bg-card px-4.5 py-3.5'),
    bullet_list: createBlockRule('gap-2'),
    ordered_list: createBlockRule('gap-2'),
    hr: createBlockRule('my-2 h-px bg-muted'),
    table: renderTable,
    thead: createBlockRule('bg-card'),
    tbody: createBlockRule('-mb-px'),
    tr: createBlockRule('flex-row border-b border-muted'),
    th: createBlockRule('flex-1 px-3 py-2.5'),
    td: createBlockRule('flex-1 px-3 py-2.5'),
    blocklink: renderLinkedImage,
    strong: createInlineRule('font-bold'),
    // Manrope has no italic, and iOS does not synthesise one.
    em: createInlineRule('font-semibold italic'),
    s: createInlineRule('line-through'),
    textgroup: renderTextGroup,
    list_item: renderListItem,
    code_block: renderCodeBlock,
    fence: renderCodeBlock,
    text: node => node.content,
    softbreak: () => '\n',
    code_inline: node => (
        <InlineText key={node.key} className="bg-card text-label" style={CODE_STYLE}>
            {node.content}
        </InlineText>
    ),
    link: renderLink,
    image: renderImage,
};

/** Shows HTML as text, opens only https, mailto and tel links, and loads no remote image until it is tapped. */
export const MarkdownView = memo(function MarkdownView({ markdown }: { markdown: string }) {
    return (
        <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
            {markdown}
        </Markdown>
    );
});
