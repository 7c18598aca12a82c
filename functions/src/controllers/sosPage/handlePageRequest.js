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

/** Serves `<pageUrl>/<token>`. Only a POST changes anything. */
export const handlePageRequest = async (context, request, response) => {
  // Messaging apps can include trailing punctuation in a link.
  const token = request.path.toLowerCase().match(/[\da-f]{32}/)?.[0] ?? '';
  const form = v.safeParse(formSchema, request.body);
  let codeResult = null;
  response.set(HEADERS);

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
