import type { Catalogue } from '../en';
import { basics } from './basics';
import { clinic } from './clinic';
import { clinicQuestions } from './clinicQuestions';
import { dataSafety } from './dataSafety';
import { doses } from './doses';
import { fileImport } from './fileImport';
import { formerTablets } from './formerTablets';
import { intake } from './intake';
import { plans } from './plans';
import { planWording } from './planWording';
import { rangeHistory } from './rangeHistory';
import { readings } from './readings';
import { reminders } from './reminders';
import { reports } from './reports';
import { scheduleEntry } from './scheduleEntry';
import { settings } from './settings';
import { supply } from './supply';
import { transfer } from './transfer';
import { visit } from './visit';

export const nl: Catalogue = {
  ...basics,
  ...doses,
  ...intake,
  ...plans,
  ...formerTablets,
  ...rangeHistory,
  ...planWording,
  ...readings,
  ...visit,
  ...scheduleEntry,
  ...reminders,
  ...settings,
  ...supply,
  ...fileImport,
  ...transfer,
  ...dataSafety,
  ...reports,
  ...clinicQuestions,
  ...clinic,
};
