import { buildDeepLink } from '@music-discovery/contract';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';
import path from 'node:path';

export interface PublicPage {
  status: number;
  templateName: 'track' | 'profile' | 'unavailable';
  pageTitle: string;
  /** Open Graph properties, without their `og:` prefix. */
  openGraph: Record<string, string>;
  /** The path that the page's button opens in the app. */
  appPath: string;
  templateData?: object;
}

// `<%= %>` escapes its value, so users' text stays text.
const templateEngine = new Eta({ views: path.join(import.meta.dirname, 'templates'), cache: true });

export function buildUnavailablePage(status: 404 | 410, pageTitle: string): PublicPage {
  return { status, templateName: 'unavailable', pageTitle, openGraph: {}, appPath: '/' };
}

function buildContentSecurityPolicy(mediaOrigin: string): string {
  return [
    "default-src 'none'",
    `img-src 'self' ${mediaOrigin}`,
    `media-src 'self' ${mediaOrigin}`,
    "style-src 'self'",
    "font-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function sendPage(reply: FastifyReply, page: PublicPage, publicBaseUrl: string): FastifyReply {
  const { status, templateName, pageTitle, openGraph, appPath, templateData } = page;
  const appUrl = buildDeepLink(appPath);
  return reply
    .status(status)
    .headers({
      // No cache may serve the page of a removed track or account.
      'cache-control': 'no-cache',
      'content-security-policy': buildContentSecurityPolicy(publicBaseUrl),
      'content-type': 'text/html; charset=utf-8',
      'x-content-type-options': 'nosniff',
    })
    .send(templateEngine.render(templateName, { ...templateData, pageTitle, openGraph, appUrl }));
}
