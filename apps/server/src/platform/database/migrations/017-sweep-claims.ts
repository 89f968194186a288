export const sweepClaims = ['alter table companies add column sweptAt text'];
