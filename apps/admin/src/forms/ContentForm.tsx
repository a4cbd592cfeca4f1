import {
    CONTENT_RESOURCES,
    type ContentResource,
} from '@medication-reminder/core';
import { Alert, Button } from '@mui/material';
import {
    useEffect,
    useEffectEvent,
    useMemo,
    useState,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import {
    DeleteButton,
    FormDataConsumer,
    SaveButton,
    SimpleForm,
    Toolbar,
    useRecordContext,
    useResourceContext,
    useTranslate,
    type RaRecord,
} from 'react-admin';
import { useFormState } from 'react-hook-form';
import { reasonKey } from '../i18n';
import { unsavedChanges } from './unsavedChanges';

type Values = Partial<RaRecord>;

/** By the schema that the server checks with. */
function problemsIn(resource: ContentResource, values: Values): Values {
    const { error } = CONTENT_RESOURCES[resource].input.safeParse(values);
    return Object.fromEntries(
        error?.issues.map(({ path: [field], message }) => {
            const [reason, limit] = values[String(field)]
                ? message.split(':')
                : ['required'];
            return [
                field,
                { message: reasonKey('problems', reason), args: { limit } },
            ];
        }) ?? [],
    );
}

/** Inputs differ in what they hold when empty: `''`, `[]`, `false` or null. */
const asText = (value: unknown): string => String(value || '');

function Keeper({ saved, values }: Record<'saved' | 'values', Values>): null {
    const resource = useResourceContext() as ContentResource;
    const keep = useEffectEvent(() => {
        const changed = Object.keys(CONTENT_RESOURCES[resource].input.shape)
            .filter((field) => asText(values[field]) !== asText(saved[field]))
            .map((field) => [field, values[field] ?? null]);
        if (changed.length === 0) unsavedChanges.clear(resource, saved.id);
        else
            unsavedChanges.write(resource, saved.id, {
                revision: saved.revision,
                ...unsavedChanges.read(resource, saved.id),
                fields: Object.fromEntries(changed),
                row: saved,
            });
    });
    const typed = JSON.stringify(values);
    useEffect(() => keep(), [typed]);
    return null;
}

/** Also when nothing has changed, but not while a save is under way. */
function SaveOnce(): ReactNode {
    const { isSubmitting } = useFormState();
    return <SaveButton alwaysEnable={!isSubmitting} />;
}

const NO_ROW: Values = {};

/** The form of every kind of content, with any unsaved changes laid over its row. */
export function ContentForm({ children }: PropsWithChildren): ReactNode {
    const translate = useTranslate();
    const resource = useResourceContext() as ContentResource;
    const saved = useRecordContext() ?? NO_ROW;
    const found = useMemo(
        () => unsavedChanges.read(resource, saved.id),
        [resource, saved],
    );
    const [discarded, setDiscarded] = useState<typeof found>();
    const kept = found === discarded ? null : found;
    const overtaken = kept?.revision !== saved.revision;
    const state = saved.deleted
        ? 'deleted'
        : overtaken
          ? 'overtaken'
          : 'restored';
    function discard(): void {
        unsavedChanges.clear(resource, saved.id);
        setDiscarded(kept);
    }
    return (
        <SimpleForm
            warnWhenUnsavedChanges
            record={{ ...saved, ...kept?.fields }}
            validate={(values) => problemsIn(resource, values)}
            toolbar={
                <Toolbar>
                    <SaveOnce />
                    {CONTENT_RESOURCES[resource].deletable && saved.id && (
                        <DeleteButton mutationMode="pessimistic" />
                    )}
                </Toolbar>
            }
        >
            {kept && (
                <Alert
                    severity={state === 'restored' ? 'info' : 'warning'}
                    action={
                        <Button onClick={discard}>
                            {translate('unsaved.discard')}
                        </Button>
                    }
                >
                    {translate(`unsaved.${state}`)}
                </Alert>
            )}
            {children}
            <FormDataConsumer>
                {({ formData }) => <Keeper saved={saved} values={formData} />}
            </FormDataConsumer>
        </SimpleForm>
    );
}
