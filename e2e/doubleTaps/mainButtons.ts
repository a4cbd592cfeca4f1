import ts from 'typescript';
import { appSource } from '../support/source';

/** They draw the button that another file asks for. */
const PARTS = ['Dialog', 'MarkButton', 'SaveButton'];

function isMain(node: ts.Node): boolean {
    if (ts.isCallExpression(node))
        return /^(ask|confirm)$/.test(node.expression.getText());
    if (!ts.isJsxOpeningLikeElement(node)) return false;
    const prop = (name: string) =>
        node.attributes.properties.find(
            (each) => each.name?.getText() === name,
        );
    const tag = node.tagName.getText();
    if (tag === 'MessageCard') return !!prop('action');
    return (
        /^(Mark|Save)?Button$/.test(tag) &&
        /primary|onBrand|danger/.test(prop('variant')?.getText() ?? 'primary')
    );
}

const countIn = (node: ts.Node): number =>
    node
        .getChildren()
        .reduce((sum, child) => sum + countIn(child), +isMain(node));

/** A file's name, once for each solid or destructive button and each dialog in it. */
export const mainButtons = (): string[] =>
    appSource()
        .filter(
            ({ file, code }) =>
                !PARTS.includes(file) &&
                /Button|MessageCard|ask|confirm/.test(code),
        )
        .flatMap(({ path, file, code }) =>
            Array(
                countIn(
                    ts.createSourceFile(
                        path,
                        code,
                        ts.ScriptTarget.Latest,
                        true,
                    ),
                ),
            ).fill(file),
        );
