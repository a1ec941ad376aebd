import { prepareDemoTemplate } from './demo-template.ts';
import { exportWebApp } from './web-export.ts';

export async function setup(project) {
  exportWebApp();
  project.provide('demoTemplate', await prepareDemoTemplate());
}
