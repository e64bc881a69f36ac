/* eslint-disable @typescript-eslint/no-require-imports -- `require` defers evaluation until first use. */

export const loadSheetJs = () => require('@e965/xlsx') as typeof import('@e965/xlsx');

export const loadFflate = () => require('fflate') as typeof import('fflate');
