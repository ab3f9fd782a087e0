import { availableParallelism } from 'node:os'

import { defineConfig } from '@playwright/test'

import { PHONE, launchOptions } from './test/browser/chromium.js'

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/buildApp.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker's servers take up to 20 of PostgreSQL's stock 100 connections.
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000 }
})
