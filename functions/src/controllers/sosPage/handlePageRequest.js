import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import {readPageView, submitPageForm} from '../../domain/sos/contactPage.js';
import {renderPage} from './views.js';

// The URL is the credential, so it must reach no cache, index or other site.
const HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const formSchema = v.object({
  action: v.picklist(['confirm', 'acknowledge', 'revoke']),
  code: v.fallback(v.pipe(v.string(), v.maxLength(100)), ''),
});

const servePage = async (context, request, response) => {
  // Messaging apps can include trailing punctuation in a link.
  const token = request.path.toLowerCase().match(/[\da-f]{32}/)?.[0] ?? '';
  const form = v.safeParse(formSchema, request.body);
  let codeResult = null;

  if (request.method === 'POST' && form.success) {
    codeResult = await submitPageForm(context, token, form.output);
    if (!['wrong', 'malformed'].includes(codeResult)) {
      response.redirect(303, `${context.sosConfig.pageUrl}/${token}`);
      return;
    }
  }
  const view = await readPageView(context, token);
  response
    .status(view.name === 'notFound' ? 404 : 200)
    .send(renderPage({...view, codeResult}));
};

/** Serves `<pageUrl>/<token>`. Only a POST changes anything. */
export const handlePageRequest = async (context, request, response) => {
  response.set(HEADERS);
  try {
    await servePage(context, request, response);
  } catch (error) {
    // The default error page has no refresh, so it would end the live updates.
    logger.error(error);
    response.status(503).send(renderPage({name: 'unavailable'}));
  }
};
