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
  const { title, period, caseName, caseNumber, authorName, checkCode } = report;
  const facts = [...report.facts, { label: 'Contents', value: describeContents(sections, firstPageNumber) }];
  const factRows = facts.map(({ label, value }) => `<tr><th>${label}</th><td>${escapeMarkup(value)}</td></tr>`);
  const body = `
<div class="masthead">
  <div><h1>${escapeMarkup(title)}</h1><p>${escapeMarkup(period)}</p></div>
  <div class="case"><b>${buildInlineText(caseName)}</b><p>${caseNumber && `Case number ${buildInlineText(caseNumber)}`}</p></div>
</div>
<table class="facts">${factRows.join('')}</table>
${buildFiguresHtml(report.figureGroups)}
<p class="about">This is ${buildInlineText(authorName)}’s own record, and the figures count only what was logged.
Recording times come from the phone’s clock. With check code <b>${checkCode}</b>, Evenkeel can detect whether the
history behind this report is later changed. The code can’t prove when something was written.</p>`;
  return buildHtmlDocument(body, report.layout);
}
