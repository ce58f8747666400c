import { formatPageSpan } from '../../domain/reports/parts';
import type { ReportDocument } from '../../domain/reports/reportDocument';
import { joinDetails } from '../../domain/text';
import { escapeMarkup } from '../escapeMarkup';
import { buildFiguresHtml } from './buildFiguresHtml';
import { buildHtmlDocument, buildInlineText } from './htmlDocument';

type Section = { title: string; pageCount: number };

function describeContents(sections: Section[], firstPageNumber: number): string {
  let pageNumber = firstPageNumber;
  const descriptions = sections.map(({ title, pageCount }) => {
    const pageSpan = formatPageSpan(pageNumber, pageCount);
    pageNumber += pageCount;
    return `${title}, ${pageCount === 1 ? 'p.' : 'pp.'}\u00a0${pageSpan}`;
  });
  return joinDetails(...descriptions);
}

/** `sections` follow the first page in order, starting at `firstPageNumber`. */
export function buildFirstPageHtml(report: ReportDocument, sections: Section[], firstPageNumber: number): string {
  const { title, period, caseName, caseNumber, authorName } = report;
  const facts = [...report.scopeFacts, { label: 'Contents', value: describeContents(sections, firstPageNumber) }];
  const factRows = facts.map(({ label, value }) => `<tr><th>${label}</th><td>${escapeMarkup(value)}</td></tr>`);
  const family = report.familyFacts.map(
    ({ label, value }) => `<div><p class="overline">${label}</p>${buildInlineText(value)}</div>`,
  );
  const body = `
<div class="masthead">
  <div><h1>${escapeMarkup(title)}</h1><p>${escapeMarkup(period)}</p></div>
  <div class="case"><b>${buildInlineText(caseName)}</b><p>${caseNumber && `Case number ${buildInlineText(caseNumber)}`}</p></div>
</div>
<div class="family">${family.join('')}</div>
<table class="facts">${factRows.join('')}</table>
${buildFiguresHtml(report.figureGroups)}
<p class="about">This is ${buildInlineText(authorName)}’s own record, and the figures count only what was logged.
Recording times come from the phone’s clock. The check code below lets Evenkeel detect later changes to the history
behind this report. It can’t prove when something was written.</p>`;
  return buildHtmlDocument(body, report.layout);
}
