import activities from './activities.json';
import assessment from './assessment.json';
import auth from './auth.json';
import checkIn from './checkIn.json';
import common from './common.json';
import compliance from './compliance.json';
import crisis from './crisis.json';
import dashboard from './dashboard.json';
import drawings from './drawings.json';
import editors from './editors.json';
import errors from './errors.json';
import exportTexts from './exports.json';
import home from './home.json';
import incidents from './incidents.json';
import info from './info.json';
import inviteImport from './inviteImport.json';
import manage from './manage.json';
import people from './people.json';
import privacy from './privacy.json';
import prompts from './prompts.json';
import reminders from './reminders.json';
import reports from './reports.json';
import reviews from './reviews.json';
import scopes from './scopes.json';
import settings from './settings.json';
import signals from './signals.json';
import support from './support.json';
import supportQueue from './supportQueue.json';
import teams from './teams.json';
import training from './training.json';

export const de = {
    activities,
    assessment,
    auth,
    checkIn,
    common,
    compliance,
    crisis,
    dashboard,
    drawings,
    editors,
    errors,
    exports: exportTexts,
    home,
    incidents,
    info,
    inviteImport,
    manage,
    people,
    privacy,
    prompts,
    reminders,
    reports,
    reviews,
    scopes,
    settings,
    signals,
    support,
    supportQueue,
    teams,
    training,
};
