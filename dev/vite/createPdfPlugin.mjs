import { text } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium.mjs';
import { PDF_PATH } from './protocol.mjs';

async function printPdf(html) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}

async function handlePdfRequest(request, response, next) {
  // Unlike POST, PUT cannot be sent by another site without a CORS preflight.
  if (request.method !== 'PUT') {
    next();
    return;
  }
  try {
    const pdf = await printPdf(await text(request));
    response.setHeader('Content-Type', 'application/pdf').end(pdf);
  } catch (error) {
    next(error);
  }
}

/** Adds the route that prints HTML for the PDF stand-in. */
export function createPdfPlugin() {
  function addRoute(server) {
    server.middlewares.use(PDF_PATH, handlePdfRequest);
  }
  return {
    name: 'whorl-pdf',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
