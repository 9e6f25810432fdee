import { field, type PageQuery, type Permission } from '@companion/core';

import { validated } from '../../refusal';

import type { Form } from './form';
import type { Link, Markup } from './markup';
import type { Actor } from '../../auth/actor';
import type { Site } from '../../site';
import type { Context } from 'hono';

export type Part = Markup | Form | false | null | undefined;

export interface View {
  title: string;
  /** Unless given, the menu entry that the page belongs under. */
  back?: Link;
  /** The first is the page's main action. */
  actions?: Link[];
  parts: Part[];
}

export interface Visit {
  actor: Actor;
  /** The address under which this business's pages are. */
  base: string;
  /** This page's own address. */
  here: string;
  /** The address of the menu entry that it belongs under. */
  up: string;
  /** The `:id` in the page's path. */
  id: string;
  query: Record<string, string>;
}

export const SECTIONS = ['Catalogue', 'Office work', 'Staff', 'Set-up'] as const;

/** A page of one business. A POST builds the same view, and submits the form that it names. */
export interface Page {
  path: string;
  /** Any one of these opens the page. The services that it calls check for themselves too. */
  needs: Permission[];
  nav?: { section: (typeof SECTIONS)[number]; label: string; about: string };
  uploads?: true;
  /**
   * Sending its forms twice does no harm, so they run without the business's write lock and their
   * outcomes are not stored. For slow work, and for outcomes that hold a secret.
   */
  repeatable?: true;
  view(visit: Visit): Promise<View | Response>;
}

/** A page that is outside any business. */
export interface OpenPage {
  path: string;
  view(site: Site, c: Context): Promise<View | Response>;
}

export const pagesFor = (needs: Permission[], pages: Omit<Page, 'needs'>[]): Page[] =>
  pages.map((page) => ({ ...page, needs }));

export const baseOf = (membershipId: string): string => `/office/b/${membershipId}`;

export const listQuery = (query: Visit['query']): PageQuery & { q?: string } =>
  validated(field.searchQuery, query);

export const isForm = (part: Part): part is Form => !!part && 'submit' in part;
