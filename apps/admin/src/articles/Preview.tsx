import { isHttpsPage } from '@medication-reminder/core';
import { Paper } from '@mui/material';
import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import type { ReactNode } from 'react';

// As the app reads it: HTML stays text, links are https, pictures are their words.
const markdown = new MarkdownIt({ html: false, breaks: true }).use(cjkFriendly);
markdown.validateLink = isHttpsPage;
markdown.renderer.rules.image = (tokens, index) =>
    markdown.utils.escapeHtml(tokens[index]?.content ?? '');

const PHONE_WIDTH = 390;

export function Preview({
    title,
    body,
}: {
    title?: string;
    body?: string | null;
}): ReactNode {
    return (
        <Paper
            component="article"
            variant="outlined"
            sx={{
                width: { md: PHONE_WIDTH },
                maxWidth: PHONE_WIDTH,
                minHeight: 120,
                boxSizing: 'border-box',
                px: 2.5,
                py: 1,
                borderRadius: 2,
                lineHeight: 1.5,
                overflowWrap: 'anywhere',
                em: { fontStyle: 'normal', fontWeight: 'bold' },
            }}
        >
            {title && <h1>{title}</h1>}
            <div
                dangerouslySetInnerHTML={{
                    __html: markdown.render(body ?? ''),
                }}
            />
        </Paper>
    );
}
