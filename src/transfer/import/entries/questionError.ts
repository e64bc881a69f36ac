import { createExcerpt } from '../cells/parseCells';
import type { CellQuestion, ImportQuestion, RowLocation } from '../types';

/** `cell` cannot be read until the patient has answered `question`. */
export class QuestionError extends Error {
  readonly question: CellQuestion;
  readonly cell: string;

  constructor(question: CellQuestion, cell: string) {
    super(`Answer required: kind=${question.kind}`);
    this.question = question;
    this.cell = cell;
  }

  toQuestion(row: RowLocation): ImportQuestion {
    return { ...this.question, ...createExcerpt(row, this.cell) };
  }
}
