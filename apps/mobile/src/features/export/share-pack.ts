import { ensure, type Ledger } from '@tallyslip/core';
import { writePack } from '@tallyslip/core/pack';
import {
  fileName,
  layOutPdf,
  planText,
  reportOf,
  sourceFaults,
  writeCsv,
  type Evidence,
  type Report,
} from '@tallyslip/core/report';
import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import type { SharedFile } from '@/platform/services';
import { Cancelled, orCancelled, type Progress, type Watch } from '@/state/long-work';
import { shareFromOutbox } from '@/storage/outbox';
import { EVERYTHING, type ExportChoices } from './choices';
import { gatherEvidence } from './evidence';
import { runJob, type ExportServices, type Job } from './job';

type UriFor = (fileName: string) => string;

/** The part of the progress bar that drawing the sources takes. Printing takes the rest. */
const DRAWING = 0.6;

// A phone has the memory for one document's images, not for two.
const oneAtATime = pLimit(1);

async function confirmFaults({ services, step }: Job, evidence: readonly Evidence[]) {
  const faults = sourceFaults(evidence);
  if (faults.length === 0) return;
  step('Checking the sources…', DRAWING);
  const goOn = await services.dialogs.confirm({
    title: 'Some sources cannot be shown',
    message: `${faults.join('\n')}\n\nThe PDF will say so. No figure is affected.`,
    confirmLabel: 'Export anyway',
  });
  if (!goOn) throw new Cancelled();
}

async function writePdfs(job: Job, uriFor: UriFor, report: Report, choices: ExportChoices) {
  const { files, print } = job.services;
  const { sections, withheldIds } = choices;
  const drawing: Job = { ...job, step: (label, done) => job.step(label, done * DRAWING) };
  const evidence = sections.sources ? await gatherEvidence(drawing, report, withheldIds) : [];
  await confirmFaults(job, evidence);

  const documents = layOutPdf(report, sections, evidence);
  const parts = documents.length;
  const written: SharedFile[] = [];
  for (const htmlWith of documents) {
    const part = written.length + 1;
    const label = parts > 1 ? `Making PDF ${part} of ${parts}…` : 'Making the PDF…';
    job.step(label, DRAWING + ((1 - DRAWING) * written.length) / parts);
    const html = await htmlWith((uri) => files.readBase64(uri));
    const printed = await print({ html, page: report.paper.points });
    const uri = uriFor(fileName(report, 'pdf', { part, parts }));
    await files.move(job.temporary(printed), uri);
    written.push({ uri, mime: 'application/pdf' });
  }
  return written;
}

async function share(
  services: ExportServices,
  watch: Watch<Progress>,
  write: (job: Job, uriFor: UriFor) => Promise<SharedFile[]>,
): Promise<boolean> {
  const build = (uriFor: UriFor) =>
    runJob(services, watch, async (job) => {
      job.step('Preparing…', 0);
      const written = await write(job, uriFor);
      job.step('Opening the share sheet…', 1);
      return written;
    });
  const sent = await orCancelled(shareFromOutbox(services, (uriFor) => oneAtATime(build, uriFor)));
  return sent === true;
}

/** Builds a finalized settlement's files and opens the share sheet. Gives whether they were sent. */
export async function sharePack(
  services: ExportServices,
  ledger: Ledger,
  choices = EVERYTHING,
  watch: Watch<Progress> = {},
): Promise<boolean> {
  const { pdf, csv, json } = choices.formats;
  ensure(pdf || csv || json, 'Choose at least one file.');
  const report = reportOf(ledger, services.locale);

  return share(services, watch, async (job, uriFor) => {
    async function writeText(extension: string, mime: string, text: string) {
      const uri = uriFor(fileName(report, extension));
      // As bytes, since a native string may drop the CSV's byte-order mark.
      await services.files.write(uri, strToU8(text));
      return { uri, mime };
    }
    const written = pdf ? await writePdfs(job, uriFor, report, choices) : [];
    if (csv) written.push(await writeText('csv', 'text/csv', writeCsv(report)));
    if (json) written.push(await writeText('json', 'application/json', writePack(ledger)));
    return written;
  });
}

/** One person's own PDF, with only the receipts that they are on. */
export async function shareStatement(
  services: ExportServices,
  ledger: Ledger,
  personId: string,
  choices = EVERYTHING,
  watch: Watch<Progress> = {},
): Promise<boolean> {
  const report = reportOf(ledger, services.locale, personId);
  return share(services, watch, (job, uriFor) => writePdfs(job, uriFor, report, choices));
}

export const sharePlan = async ({ sharer, locale }: ExportServices, ledger: Ledger) =>
  sharer.shareText(planText(reportOf(ledger, locale)));
