import { Text } from '@/components/ui';
import { openPage } from '@/features/partners/openPage';
import { useColors } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { useTextStyle } from '@/styles/typography';
import { isHttpsPage } from '@medication-reminder/core';
import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Markdown, {
    renderRules,
    type MarkdownProps,
    type RenderFunction,
    type RenderRules,
} from 'react-native-markdown-display';

// Without the plugin, `**注意：**飯後` would show its asterisks.
const parser = new MarkdownIt().use(cjkFriendly);
parser.validateLink = isHttpsPage;

const HEADINGS = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);
const forHeadings = <Value,>(value: Value): Record<string, Value> =>
    Object.fromEntries(HEADINGS.map((name) => [name, value]));

const heading: RenderFunction = ({ key }, children) => (
    <View
        key={key}
        role="heading"
        aria-level={3}
        style={{ marginTop: space.md }}
    >
        {children}
    </View>
);

const link: RenderFunction = ({ key, attributes }, children) => (
    <Text key={key} role="link" onPress={() => openPage(attributes.href)}>
        {children}
    </Text>
);

const rules: RenderRules = {
    ...forHeadings(heading),
    link,
    blocklink: link,
    // Given all its parents, the library bullets a numbered list inside bullets.
    list_item: (node, children, parents, ...rest) =>
        renderRules.list_item?.(node, children, parents.slice(0, 1), ...rest),
    textgroup: ({ key }, children) => <Text key={key}>{children}</Text>,
    // Fetching a picture would tell its host who reads about which illness.
    image: ({ key, attributes }) => <Text key={key}>{attributes.alt}</Text>,
};

function useMarkdownStyles(): MarkdownProps['style'] {
    const colors = useColors();
    const { fontFamily, fontWeight } = useTextStyle('rowTitle');
    const line = { borderColor: colors.border };
    const code = { backgroundColor: colors.neutralTint };
    const marker = { marginRight: space.sm };
    return {
        ...forHeadings(useTextStyle('barTitle')),
        body: { ...useTextStyle('body'), color: colors.text, gap: space.md },
        paragraph: {},
        strong: { fontFamily, fontWeight },
        // Neither the bundled font nor Chinese has italics.
        em: { fontFamily, fontWeight },
        link: { color: colors.primary, textDecorationLine: 'underline' },
        bullet_list: { gap: space.sm },
        ordered_list: { gap: space.sm },
        bullet_list_icon: marker,
        ordered_list_icon: marker,
        blockquote: {
            ...line,
            borderLeftWidth: space.xs,
            paddingLeft: space.md,
        },
        hr: { height: size.hairline, backgroundColor: colors.border },
        table: { ...line, borderWidth: size.hairline },
        tr: { ...line, borderBottomWidth: size.hairline, flexDirection: 'row' },
        code_inline: code,
        code_block: code,
        fence: code,
    };
}

export function MarkdownBody({ markdown }: { markdown: string }): ReactNode {
    return (
        <Markdown
            markdownit={parser}
            rules={rules}
            style={useMarkdownStyles()}
            mergeStyle={false}
        >
            {markdown}
        </Markdown>
    );
}
