import { JOIN_PATH } from '@medication-reminder/core';
import type { FastifyInstance } from 'fastify';

/** An invite and an alert. Android's list is in the app's config. */
const OPENED_IN_APP = [JOIN_PATH, '/app/family'];

/** The addresses that phones and their stores ask this server for. */
export async function phoneLinks(app: FastifyInstance): Promise<void> {
    const { iosAppId, androidCertificates, operator } = app.settings;

    // Built into the Android app, so that the policy can move without a release.
    app.get('/privacy', (_request, reply) =>
        reply.redirect(operator.privacyPolicyUrl ?? '/app/privacy'),
    );

    if (iosAppId)
        app.get('/.well-known/apple-app-site-association', async () => ({
            applinks: {
                details: [
                    {
                        appIDs: [iosAppId],
                        components: OPENED_IN_APP.map((path) => ({
                            '/': path,
                        })),
                    },
                ],
            },
        }));

    if (operator.androidAppId)
        app.get('/.well-known/assetlinks.json', async () => [
            {
                relation: ['delegate_permission/common.handle_all_urls'],
                target: {
                    namespace: 'android_app',
                    package_name: operator.androidAppId,
                    sha256_cert_fingerprints: androidCertificates,
                },
            },
        ]);
}
