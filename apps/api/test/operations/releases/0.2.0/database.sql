pragma foreign_keys = off;
begin;
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
insert into "kysely_migration" values ('2027-01-06-01-members', '2027-01-06T11:44:09.010Z');
insert into "kysely_migration" values ('2027-01-06-02-media', '2027-01-06T11:44:09.013Z');
insert into "kysely_migration" values ('2027-01-06-03-dogs', '2027-01-06T11:44:09.014Z');
insert into "kysely_migration" values ('2027-01-06-04-sockets', '2027-01-06T11:44:09.015Z');
insert into "kysely_migration" values ('2027-01-06-05-account', '2027-01-06T11:44:09.017Z');
insert into "kysely_migration" values ('2027-01-06-06-venues', '2027-01-06T11:44:09.020Z');
insert into "kysely_migration" values ('2027-01-06-07-venue-details', '2027-01-06T11:44:09.023Z');
insert into "kysely_migration" values ('2027-01-06-08-usage', '2027-01-06T11:44:09.026Z');
insert into "kysely_migration" values ('2027-01-06-09-match', '2027-01-06T11:44:09.028Z');
insert into "kysely_migration" values ('2027-01-06-10-chat', '2027-01-06T11:44:09.033Z');
insert into "kysely_migration" values ('2027-01-06-11-feed', '2027-01-06T11:44:09.035Z');
insert into "kysely_migration" values ('2027-01-06-12-reports', '2027-01-06T11:44:09.037Z');
insert into "kysely_migration" values ('2027-01-06-13-walks', '2027-01-06T11:44:09.038Z');
insert into "kysely_migration" values ('2027-01-06-14-assistant', '2027-01-06T11:44:09.040Z');
insert into "kysely_migration" values ('2027-01-06-15-deleted-members', '2027-01-06T11:44:09.043Z');
insert into "kysely_migration" values ('2027-01-06-16-dog-holders', '2027-01-06T11:44:09.044Z');
insert into "kysely_migration" values ('2027-01-06-17-unread-chats', '2027-01-06T11:44:09.045Z');
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
insert into "kysely_migration_lock" values ('migration_lock', 0);
CREATE TABLE "users" ("id" text primary key, "username" text unique, "city" text, "lat" double precision, "lon" double precision, "time_zone" text default 'UTC' not null, "match_radius" integer default 10000 not null, "tier" text default 'free' not null, "tier_expires_at" bigint, "tier_renews" smallint default 0 not null, "role" text default 'member' not null, "status" text default 'active' not null, "created_at" bigint not null);
insert into "users" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'ownx1', NULL, 52.5195, 13.40756, 'UTC', 10000, 'premium', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 'frix2', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('79e6b47f-cae3-4653-bdac-51e052a26b84', 'strx3', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('eaf39210-baf5-4308-bf84-fd619ac87d6e', 'modx4', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'moderator', 'active', 1799236800000);
insert into "users" values ('a4e505cf-e0c9-4abf-a800-eb9563b9c521', 'susx5', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'suspended', 1799236800000);
insert into "users" values ('b916b3f4-35b0-4559-b608-1aa2d33b01be', 'strx6', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('dea90136-14bd-43f6-a267-2acf374b51a7', 'strx7', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('8954a20c-dd86-4b28-ba40-70a71838cc03', 'strx8', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'suspended', 1799236800000);
CREATE TABLE "credentials" ("user_id" text primary key references "users" ("id"), "email" text not null unique, "password_hash" text not null, "recovery_hash" text);
insert into "credentials" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'marker.ef07ea46014b@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$jx1VG/7zF5duV6WV/WaXqQ$qwqCwUYoZa+2hnVIPR4QBaYsCXB+HCFGoMHQfkekErQ', 'wVJW7QnTl39uW92RNdtA7VFu5nHeJo81aLpYbt1eeZY');
insert into "credentials" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 'marker.dd04e8aa46b4@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$NrOWuvLAuvcQg4w2Q0vjYw$mfmZjx3Htmy+AQNrPj/qh3Hn+Qcab7y5qcaX23wvkqc', '-qMCOUPsmSdavCWmf7SsGQdlrxveY-SFOcG0WpQ-OpE');
insert into "credentials" values ('79e6b47f-cae3-4653-bdac-51e052a26b84', 'marker.50f2ea835546@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$8y/uvEi1Mhgzl6AdbuFByw$N5vIjwW58xbC4jW2BM1TsQEIPwaaTnbZixmb7WmQJZc', 'PrAf-6cjeasZZvEBjQ1EDQawgkIxI-QNXbBphooRnZE');
insert into "credentials" values ('eaf39210-baf5-4308-bf84-fd619ac87d6e', 'marker.f6d1f9a72457@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$gVYhmccGYOddXFju5RYkww$yt3aqeS8uoYCiRAG592u6L00Uw41jJbrUK+wGjxFEBM', 'pLazUTllJKWnGq3djBod-aELg7NnhRkZK0Y1hFB_ZSo');
insert into "credentials" values ('a4e505cf-e0c9-4abf-a800-eb9563b9c521', 'marker.aeb14b6ccfaa@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$hfLoEjfRrJau81hTXRiGlw$GhOkmnEvYuZcyLR9lewJ3YjbxOK9AcuKFy/BZjYGuxI', '3N6eksiIyd2u5ms0DjjvTVey7zXrTgodWpDbRQipSyE');
insert into "credentials" values ('b916b3f4-35b0-4559-b608-1aa2d33b01be', 'marker.69187ee2dab6@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$WIIS/L2k0MYdytAVqntryg$HpYN6MhlXIMovQllKNPXolNyetXsJyB0MECMR3eJzbE', 'vHLnxkTxGfnGvfkacVdSCIwOhkJ7W0Y6kivHs1Hx7ow');
insert into "credentials" values ('dea90136-14bd-43f6-a267-2acf374b51a7', 'marker.38dce8e23e6c@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$eNiH3W8s7YMlOEAqiqy/vg$VSfc/8OvnkukXJ13cUNbMpMi8hSFROtyjQxsSj4BmrM', 'y9ygnuBZa9mQjnKt6Tv-ZzvkMHqz3pnyhSv1qxZSUNw');
insert into "credentials" values ('8954a20c-dd86-4b28-ba40-70a71838cc03', 'marker.51b0ebac15ac@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$mjQ0cM3OfLJw1nU/52oz2Q$vw+woH6LYSe404+MPAAlO/d9IAFh3Xp37wWWpY0g4XQ', 'uYOnUSvJPoZ73eqOlxiCpQRaMi42aOGqi-GtbuSYOlE');
CREATE TABLE "sessions" ("token_hash" text primary key, "user_id" text not null references "users" ("id"), "created_at" bigint not null);
insert into "sessions" values ('URAT4sOjCxOHuh0kCssi0xXB4exCFYC2jjQadEnAsKo', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 1799236800000);
insert into "sessions" values ('Zg_q3fLEoHml1kfVtSflkPlI9LsEWgKRax61XWzFwnM', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', 1799236800000);
insert into "sessions" values ('EAHy4YMyhmpnOvL-mdvgtFx7TpQOP-YsB7QsLyReagc', '79e6b47f-cae3-4653-bdac-51e052a26b84', 1799236800000);
insert into "sessions" values ('mlgjKXnqN5SjrECElpFEbf1ikhHPbPN89TUIj9sacRY', 'eaf39210-baf5-4308-bf84-fd619ac87d6e', 1799236800000);
insert into "sessions" values ('NGnQkfme3_9dkAd9Pkvhx4V3jav-CE1yXxGvOTUyEhQ', 'a4e505cf-e0c9-4abf-a800-eb9563b9c521', 1799236800000);
insert into "sessions" values ('ipyzoD-8G7LCpOj14-Hl2crQwDKQqcueZssdzEP1IIA', 'b916b3f4-35b0-4559-b608-1aa2d33b01be', 1799236800000);
insert into "sessions" values ('gSYxJMcX65HXXZ-2LEwr3ua1djYtn9XtDyB2-xIhrfA', 'dea90136-14bd-43f6-a267-2acf374b51a7', 1799236800000);
insert into "sessions" values ('F_8pcF13iVWbhxnmOjGpm14yYbmo1vYuxhoEDTLB8Vg', '8954a20c-dd86-4b28-ba40-70a71838cc03', 1799236800000);
CREATE TABLE "media" ("key" text primary key, "owner_id" text not null references "users" ("id"), "type" text not null, "aspect_ratio" double precision default 1 not null, "state" text not null, "created_at" bigint not null);
insert into "media" values ('02c4K92OkoMJc5SZSGxFQg.jpg', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('gKMt5jdViZoaWo1BvSaZ8Q.jpg', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('vJ528gW2gkDKeOERXjzTpg.jpg', '79e6b47f-cae3-4653-bdac-51e052a26b84', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('ZiN_Zd7BQRqnlO9YpeKdGw.jpg', 'eaf39210-baf5-4308-bf84-fd619ac87d6e', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('95dMkQm2tp6VuoTYPMTuiA.jpg', 'a4e505cf-e0c9-4abf-a800-eb9563b9c521', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('lA-4j8BpFSCIVj4OpYaTfQ.jpg', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('OOw-h9rUBdKXtZ6BoReqGw.jpg', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('FgiEc9vyoRCgV08iYb70_A.jpg', 'b916b3f4-35b0-4559-b608-1aa2d33b01be', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('0MthzimeGz7-6u3EoBXQig.jpg', 'dea90136-14bd-43f6-a267-2acf374b51a7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('2qFYZHfEfpbEbVf7wh2mkg.jpg', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('-hv4amgPkBWIi28ARykvJA.jpg', '8954a20c-dd86-4b28-ba40-70a71838cc03', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('IL6CCxNMFre7EVZQ_gpU2g.jpg', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('1xw41U7a4Uw8hJRM1bbMLA.jpg', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('Z_2lqpYyV7EBtNFDSb6Hlw.jpg', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'photo', 1.3333333333333333, 'unused', 1799236800000);
CREATE TABLE "media_uses" ("holder_id" text not null, "key" text not null references "media" ("key") on delete cascade, constraint "media_uses_pkey" primary key ("holder_id", "key"));
insert into "media_uses" values ('dog:08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', '02c4K92OkoMJc5SZSGxFQg.jpg');
insert into "media_uses" values ('dog:4a7872af-8cc2-4482-8042-f3d8a816b934', 'gKMt5jdViZoaWo1BvSaZ8Q.jpg');
insert into "media_uses" values ('dog:6e77627e-b3c1-452e-b417-43229857703c', 'vJ528gW2gkDKeOERXjzTpg.jpg');
insert into "media_uses" values ('dog:a5a05821-ab90-477c-b5e5-fcc300bb12fc', 'ZiN_Zd7BQRqnlO9YpeKdGw.jpg');
insert into "media_uses" values ('dog:fd351979-dbd0-487a-b1b4-fe9196854224', '95dMkQm2tp6VuoTYPMTuiA.jpg');
insert into "media_uses" values ('post:699c83e8-477c-416e-bf8a-65f90dd763dc', 'lA-4j8BpFSCIVj4OpYaTfQ.jpg');
insert into "media_uses" values ('post:7ba07e09-f1b2-43bd-91ef-e485a7cbbd73', 'OOw-h9rUBdKXtZ6BoReqGw.jpg');
insert into "media_uses" values ('dog:95219506-4b2c-4e4a-9743-aadc16471af6', 'FgiEc9vyoRCgV08iYb70_A.jpg');
insert into "media_uses" values ('dog:24c64aa0-44ba-4f9c-9e00-17849cbb61f4', '0MthzimeGz7-6u3EoBXQig.jpg');
insert into "media_uses" values ('post:2f57c008-8dc0-4c89-9bc2-faa62b9e5f4d', '2qFYZHfEfpbEbVf7wh2mkg.jpg');
insert into "media_uses" values ('dog:00f3f1fe-4229-4edc-a403-16dca9827e51', '-hv4amgPkBWIi28ARykvJA.jpg');
insert into "media_uses" values ('298f316d-5c7d-4603-9e94-f8bdc64aea88', 'IL6CCxNMFre7EVZQ_gpU2g.jpg');
insert into "media_uses" values ('887af0ab-7a9b-4745-9a7f-7a59517b614b', '1xw41U7a4Uw8hJRM1bbMLA.jpg');
CREATE TABLE "dogs" ("id" text primary key, "owner_id" text not null references "users" ("id"), "name" text not null, "breed" text not null, "birth_date" text not null, "size" text not null, "energy" text not null, "bio" text not null, "photo_keys" text not null, "is_match_active" smallint not null, "created_at" bigint not null);
insert into "dogs" values ('08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["02c4K92OkoMJc5SZSGxFQg.jpg"]', 1, 1799236800000);
insert into "dogs" values ('4a7872af-8cc2-4482-8042-f3d8a816b934', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["gKMt5jdViZoaWo1BvSaZ8Q.jpg"]', 1, 1799236800000);
insert into "dogs" values ('6e77627e-b3c1-452e-b417-43229857703c', '79e6b47f-cae3-4653-bdac-51e052a26b84', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["vJ528gW2gkDKeOERXjzTpg.jpg"]', 1, 1799236800000);
insert into "dogs" values ('a5a05821-ab90-477c-b5e5-fcc300bb12fc', 'eaf39210-baf5-4308-bf84-fd619ac87d6e', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["ZiN_Zd7BQRqnlO9YpeKdGw.jpg"]', 1, 1799236800000);
insert into "dogs" values ('fd351979-dbd0-487a-b1b4-fe9196854224', 'a4e505cf-e0c9-4abf-a800-eb9563b9c521', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["95dMkQm2tp6VuoTYPMTuiA.jpg"]', 1, 1799236800000);
insert into "dogs" values ('95219506-4b2c-4e4a-9743-aadc16471af6', 'b916b3f4-35b0-4559-b608-1aa2d33b01be', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["FgiEc9vyoRCgV08iYb70_A.jpg"]', 1, 1799236800000);
insert into "dogs" values ('24c64aa0-44ba-4f9c-9e00-17849cbb61f4', 'dea90136-14bd-43f6-a267-2acf374b51a7', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["0MthzimeGz7-6u3EoBXQig.jpg"]', 1, 1799236800000);
insert into "dogs" values ('00f3f1fe-4229-4edc-a403-16dca9827e51', '8954a20c-dd86-4b28-ba40-70a71838cc03', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["-hv4amgPkBWIi28ARykvJA.jpg"]', 1, 1799236800000);
CREATE TABLE "attempts" ("subject" text not null, "id" text not null, "made_at" bigint not null, constraint "attempts_pkey" primary key ("subject", "id"));
CREATE TABLE "known_clients" ("user_id" text not null references "users" ("id"), "client_hash" text not null, "seen_at" bigint not null, constraint "known_clients_pkey" primary key ("user_id", "client_hash"));
insert into "known_clients" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', '0fW4PmGhx8bANQ6pxb8UUjMS9dDK8BpQL7qEHTASE1o', 1799236800000);
insert into "known_clients" values ('79e6b47f-cae3-4653-bdac-51e052a26b84', '71XwyyT2fPo72nUe7PMQIGszprNSJiLuhokN6oNIJnU', 1799236800000);
insert into "known_clients" values ('eaf39210-baf5-4308-bf84-fd619ac87d6e', '9zkuZiHfjCK_niEpcEQR7UQfeDrM3xe1M3lWTdoeBI4', 1799236800000);
insert into "known_clients" values ('a4e505cf-e0c9-4abf-a800-eb9563b9c521', 'Tsw65cLnhxLDdY4WxR4NAcO83f2U8h9hADkN-V-4a8s', 1799236800000);
insert into "known_clients" values ('b916b3f4-35b0-4559-b608-1aa2d33b01be', 'EVkbpjvAzi-Zb-uAUMe1G-_dTyiRJ0MygcKj5gQKu-I', 1799236800000);
insert into "known_clients" values ('dea90136-14bd-43f6-a267-2acf374b51a7', 'BCTtvCF5FqFEa-ns0RG-7CF5JJxo9U_9mkqP1LikKGE', 1799236800000);
insert into "known_clients" values ('8954a20c-dd86-4b28-ba40-70a71838cc03', 'EZ9pGS9fIkCAORG51EGOp_0Y3F2gSosLM5Zn6fuovXA', 1799236800000);
insert into "known_clients" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'K6h_aqgIq5dM2b61kgWEyAHlWKZDpmTI6G3ji2aIads', 1799236800000);
CREATE TABLE "erasures" ("user_id" text primary key references "users" ("id"));
CREATE TABLE "server_values" ("name" text primary key, "value" text not null);
insert into "server_values" values ('throttleKey', 'G9ma1PiKreezRU1fWXqWxs2Yt791U13bBl_FJCUu4Ak');
CREATE TABLE "venue_state" ("revision" bigint not null, "live_import" integer not null, "last_import" integer not null, "last_number" integer not null, "import_seen_at" bigint);
insert into "venue_state" values (14, 2, 2, 4, NULL);
CREATE TABLE "venue_imports" ("id" integer primary key, "revision" bigint not null, "changes" integer not null);
insert into "venue_imports" values (1, 1, 2);
insert into "venue_imports" values (2, 14, 2);
CREATE TABLE "venue_versions" ("number" integer not null, "added_by" integer not null, "replaced_by" integer, "place" text not null, "listings" text not null, constraint "venue_versions_key" primary key ("number", "added_by"));
insert into "venue_versions" values (1, 1, NULL, '["Kept Kettle",[],"cafe",false,52.523417,13.411893,"",null,null,null,null,{},{},null,false,"Europe/Berlin","DE","osm","active",1799236800000]', '[{"origin":"node/1000001"}]');
insert into "venue_versions" values (2, 1, NULL, '["Spare Spoon",[],"cafe",false,52.523417,13.411893,"",null,null,null,null,{},{},null,false,"Europe/Berlin","DE","osm","active",1799236800000]', '[{"origin":"node/1000002"}]');
insert into "venue_versions" values (3, 2, NULL, '["Corner Café",[],"cafe",false,52.523417,13.411893,"",null,null,null,null,{"policy":"welcome"},{},null,false,"Europe/Berlin","DE","osm","active",1799236800000]', '[{"origin":"node/1000003"}]');
insert into "venue_versions" values (4, 2, NULL, '["Night Vet",[],"vet",false,52.523417,13.411893,"",null,null,null,"24/7",{},{},null,false,"Europe/Berlin","DE","osm","active",1799236800000]', '[{"origin":"node/1000004"}]');
CREATE TABLE "venue_edits" ("number" integer primary key, "revision" bigint not null, "edits" text not null);
insert into "venue_edits" values (1, 13, '{"community":{"facts":{"policy":{"value":"inside","voices":2}},"ratingSum":10,"ratingCount":2,"photoKeys":["1xw41U7a4Uw8hJRM1bbMLA.jpg"]}}');
CREATE TABLE "saved_venues" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "created_at" bigint not null, constraint "saved_venues_pkey" primary key ("user_id", "venue_id"));
insert into "saved_venues" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'v_1', 1799236800000);
insert into "saved_venues" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 'v_1', 1799236800000);
CREATE TABLE "venue_voices" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "fact" text not null, "value" text not null, "said_at" bigint not null, constraint "venue_voices_pkey" primary key ("user_id", "venue_id", "fact"));
insert into "venue_voices" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'v_1', 'policy', 'inside', 1799236800000);
insert into "venue_voices" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 'v_1', 'policy', 'inside', 1799236800000);
CREATE TABLE "venue_ratings" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "id" text primary key, "stars" smallint not null, "tip" text, "rated_at" bigint not null, constraint "venue_ratings_one_each" unique ("user_id", "venue_id"));
insert into "venue_ratings" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'v_1', '54971111-7dbd-4f97-89a9-e95142fb305e', 5, 'Water @ the door', 1799236800000);
insert into "venue_ratings" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 'v_1', 'a8ed48d5-978d-4c22-b462-801a33fb000a', 5, 'Water @ the door', 1799236800000);
CREATE TABLE "venue_photos" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "id" text primary key, "key" text not null, "created_at" bigint not null, constraint "venue_photos_once_each" unique ("user_id", "venue_id", "key"));
insert into "venue_photos" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'v_1', '298f316d-5c7d-4603-9e94-f8bdc64aea88', 'IL6CCxNMFre7EVZQ_gpU2g.jpg', 1799236800000);
insert into "venue_photos" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 'v_1', '887af0ab-7a9b-4745-9a7f-7a59517b614b', '1xw41U7a4Uw8hJRM1bbMLA.jpg', 1799236800000);
CREATE TABLE "usage_counters" ("user_id" text primary key references "users" ("id"), "resets_at" bigint not null, "time_zone" text not null, "likes" integer not null, "questions" integer not null);
insert into "usage_counters" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 1799280000000, 'UTC', 2, 1);
insert into "usage_counters" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 1799280000000, 'UTC', 1, 0);
insert into "usage_counters" values ('b916b3f4-35b0-4559-b608-1aa2d33b01be', 1799280000000, 'UTC', 1, 0);
insert into "usage_counters" values ('dea90136-14bd-43f6-a267-2acf374b51a7', 1799280000000, 'UTC', 1, 0);
CREATE TABLE "likes" ("from_dog_id" text not null references "dogs" ("id") on delete cascade, "to_dog_id" text not null references "dogs" ("id") on delete cascade, "kind" text not null, "friendship_id" text, "lapsed" smallint default 0 not null, "created_at" bigint not null, constraint "likes_pkey" primary key ("from_dog_id", "to_dog_id"));
insert into "likes" values ('08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', '4a7872af-8cc2-4482-8042-f3d8a816b934', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('4a7872af-8cc2-4482-8042-f3d8a816b934', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', 'like', 'ead3eda9-63d5-40b1-9e65-c76fac4335b8', 0, 1799236800000);
insert into "likes" values ('95219506-4b2c-4e4a-9743-aadc16471af6', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', '24c64aa0-44ba-4f9c-9e00-17849cbb61f4', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('24c64aa0-44ba-4f9c-9e00-17849cbb61f4', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', 'like', 'b04dc595-ba3a-4577-89c7-796c028bff27', 0, 1799236800000);
CREATE TABLE "blocks" ("blocker_id" text not null references "users" ("id"), "blocked_id" text not null references "users" ("id"), "created_at" bigint not null, constraint "blocks_pkey" primary key ("blocker_id", "blocked_id"));
insert into "blocks" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'dea90136-14bd-43f6-a267-2acf374b51a7', 1799236800000);
CREATE TABLE "friendships" ("id" text primary key, "first_user_id" text not null references "users" ("id"), "second_user_id" text not null references "users" ("id"), "first_dog_id" text references "dogs" ("id") on delete set null, "second_dog_id" text references "dogs" ("id") on delete set null, "status" text default 'active' not null, "last_seq" integer default 0 not null, "created_at" bigint not null);
insert into "friendships" values ('ead3eda9-63d5-40b1-9e65-c76fac4335b8', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', '4a7872af-8cc2-4482-8042-f3d8a816b934', 'active', 1, 1799236800000);
insert into "friendships" values ('b04dc595-ba3a-4577-89c7-796c028bff27', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'dea90136-14bd-43f6-a267-2acf374b51a7', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', '24c64aa0-44ba-4f9c-9e00-17849cbb61f4', 'active', 0, 1799236800000);
CREATE TABLE "chats" ("user_id" text not null references "users" ("id"), "friend_id" text not null references "users" ("id"), "friendship_id" text not null references "friendships" ("id") on delete cascade, "read_seq" integer, "unread" integer default 0 not null, "active_at" bigint not null, constraint "chats_pkey" primary key ("friendship_id", "user_id"), constraint "chats_one_a_pair" unique ("friend_id", "user_id"));
insert into "chats" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', 'ead3eda9-63d5-40b1-9e65-c76fac4335b8', NULL, 0, 1799236800000);
insert into "chats" values ('ff1ef363-77fc-47ad-b8b3-cb639072e486', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'ead3eda9-63d5-40b1-9e65-c76fac4335b8', NULL, 1, 1799236800000);
insert into "chats" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'dea90136-14bd-43f6-a267-2acf374b51a7', 'b04dc595-ba3a-4577-89c7-796c028bff27', NULL, 0, 1799236800000);
insert into "chats" values ('dea90136-14bd-43f6-a267-2acf374b51a7', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'b04dc595-ba3a-4577-89c7-796c028bff27', NULL, 0, 1799236800000);
CREATE TABLE "messages" ("id" text primary key, "friendship_id" text not null references "friendships" ("id") on delete cascade, "seq" integer not null, "sender_id" text not null references "users" ("id"), "body" text not null, "removed" smallint default 0 not null, "sent_at" bigint not null, "read_at" bigint, constraint "messages_in_order" unique ("friendship_id", "seq"));
insert into "messages" values ('c9bb4dac-4700-4f90-ad3e-78a0623123b9', 'ead3eda9-63d5-40b1-9e65-c76fac4335b8', 1, 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'Same park tomorrow?', 0, 1799236800000, NULL);
CREATE TABLE "posts" ("id" text primary key, "author_id" text not null references "users" ("id"), "dog_id" text references "dogs" ("id") on delete set null, "media_keys" text not null, "media_type" text not null, "aspect_ratio" double precision default 1 not null, "caption" text not null, "like_count" integer default 0 not null, "comment_count" integer default 0 not null, "status" text default 'published' not null, "created_at" bigint not null);
insert into "posts" values ('699c83e8-477c-416e-bf8a-65f90dd763dc', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', '["lA-4j8BpFSCIVj4OpYaTfQ.jpg"]', 'photo', 1.3333333333333333, 'At the lake', 2, 2, 'published', 1799236800000);
insert into "posts" values ('7ba07e09-f1b2-43bd-91ef-e485a7cbbd73', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', '["OOw-h9rUBdKXtZ6BoReqGw.jpg"]', 'photo', 1.3333333333333333, 'At the lake', 0, 0, 'published', 1799236800000);
insert into "posts" values ('2f57c008-8dc0-4c89-9bc2-faa62b9e5f4d', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', NULL, '["2qFYZHfEfpbEbVf7wh2mkg.jpg"]', 'photo', 1.3333333333333333, '', 0, 0, 'published', 1799236800000);
CREATE TABLE "post_likes" ("post_id" text not null references "posts" ("id") on delete cascade, "user_id" text not null references "users" ("id"), constraint "post_likes_pkey" primary key ("post_id", "user_id"));
insert into "post_likes" values ('699c83e8-477c-416e-bf8a-65f90dd763dc', 'ff1ef363-77fc-47ad-b8b3-cb639072e486');
insert into "post_likes" values ('699c83e8-477c-416e-bf8a-65f90dd763dc', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7');
CREATE TABLE "comments" ("id" text primary key, "post_id" text not null references "posts" ("id") on delete cascade, "author_id" text not null references "users" ("id"), "body" text not null, "created_at" bigint not null);
insert into "comments" values ('2aa1da80-4aa8-4e53-ade8-5183a6439c2c', '699c83e8-477c-416e-bf8a-65f90dd763dc', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', 'What a swimmer', 1799236800000);
insert into "comments" values ('1a147a24-3342-46b1-87c4-94c1537cf9b6', '699c83e8-477c-416e-bf8a-65f90dd763dc', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'What a swimmer', 1799236800000);
CREATE TABLE "reports" ("id" text primary key, "reporter_id" text references "users" ("id"), "author_id" text references "users" ("id"), "target_type" text not null, "target_id" text not null, "matter" text not null, "reason" text not null, "venue_problem" text, "place" text, "status" text not null, "created_at" bigint not null);
insert into "reports" values ('fedf159b-9686-4cde-8887-556f05dbcb31', '79e6b47f-cae3-4653-bdac-51e052a26b84', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'post', '2f57c008-8dc0-4c89-9bc2-faa62b9e5f4d', 'post:2f57c008-8dc0-4c89-9bc2-faa62b9e5f4d', 'This does not belong here', NULL, NULL, 'open', 1799236800000);
insert into "reports" values ('d03f1c54-25d1-4291-a8f6-d51e79b41eaa', '79e6b47f-cae3-4653-bdac-51e052a26b84', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'dog', '08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', 'dog:08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb', 'This does not belong here', NULL, NULL, 'open', 1799236800000);
insert into "reports" values ('445d0931-fa24-4eaa-9257-58fb63dd0ee2', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 'ff1ef363-77fc-47ad-b8b3-cb639072e486', 'dog', '4a7872af-8cc2-4482-8042-f3d8a816b934', 'dog:4a7872af-8cc2-4482-8042-f3d8a816b934', 'This does not belong here', NULL, NULL, 'open', 1799236800000);
insert into "reports" values ('68ef7c17-d111-41b3-a909-3e67f08e2d5c', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', NULL, 'suggested_place', '68ef7c17-d111-41b3-a909-3e67f08e2d5c', 'suggested_place:68ef7c17-d111-41b3-a909-3e67f08e2d5c', '', NULL, '{"name":"Corner Café","category":"cafe","lat":52.523417,"lon":13.411893,"address":"","openingHours":"","dogPolicy":"unknown"}', 'open', 1799236800000);
insert into "reports" values ('a869abcb-d73e-4a6b-a229-419e048d9def', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', '8954a20c-dd86-4b28-ba40-70a71838cc03', 'dog', '00f3f1fe-4229-4edc-a403-16dca9827e51', 'dog:00f3f1fe-4229-4edc-a403-16dca9827e51', 'This does not belong here', NULL, NULL, 'actioned', 1799236800000);
CREATE TABLE "walks" ("id" text primary key, "user_id" text not null references "users" ("id"), "dog_ids" text not null, "started_at" bigint not null, "ended_at" bigint not null, "duration_sec" integer not null, "distance_m" integer not null, "sketch" text not null, "route" text not null);
insert into "walks" values ('b0f113bb-65c3-4e11-ae1a-9a8c0ebd3841', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', '["08b5f86f-f6cd-4429-99e9-3f0ba9d5dbcb"]', 1799233200000, 1799233800000, 600, 750, '[[48.2,16.37,1799233200000],[48.20033724560222,16.37,1799233230000],[48.200674491204445,16.37,1799233260000],[48.20101173680666,16.37,1799233290000],[48.20134898240888,16.37,1799233320000],[48.2016862280111,16.37,1799233350000],[48.20202347361332,16.37,1799233380000],[48.20236071921554,16.37,1799233410000],[48.20269796481776,16.37,1799233440000],[48.203035210419976,16.37,1799233470000],[48.2033724560222,16.37,1799233500000],[48.20370970162442,16.37,1799233530000],[48.20404694722664,16.37,1799233560000],[48.204384192828854,16.37,1799233590000],[48.20472143843108,16.37,1799233620000],[48.2050586840333,16.37,1799233650000],[48.205395929635515,16.37,1799233680000],[48.20573317523773,16.37,1799233710000],[48.20607042083996,16.37,1799233740000],[48.206407666442175,16.37,1799233770000],[48.20674491204439,16.37,1799233800000]]', '[[[48.2,16.37,1799233200000],[48.20033724560222,16.37,1799233230000],[48.200674491204445,16.37,1799233260000],[48.20101173680666,16.37,1799233290000],[48.20134898240888,16.37,1799233320000],[48.2016862280111,16.37,1799233350000],[48.20202347361332,16.37,1799233380000],[48.20236071921554,16.37,1799233410000],[48.20269796481776,16.37,1799233440000],[48.203035210419976,16.37,1799233470000],[48.2033724560222,16.37,1799233500000],[48.20370970162442,16.37,1799233530000],[48.20404694722664,16.37,1799233560000],[48.204384192828854,16.37,1799233590000],[48.20472143843108,16.37,1799233620000],[48.2050586840333,16.37,1799233650000],[48.205395929635515,16.37,1799233680000],[48.20573317523773,16.37,1799233710000],[48.20607042083996,16.37,1799233740000],[48.206407666442175,16.37,1799233770000],[48.20674491204439,16.37,1799233800000]]]');
CREATE TABLE "walk_goals" ("user_id" text primary key references "users" ("id"), "daily_minutes" integer not null, "daily_km" double precision not null);
insert into "walk_goals" values ('fb12e6af-89fc-4cf0-b476-a677d28a8be7', 45, 3.0);
CREATE TABLE "assistant_messages" ("id" text primary key, "user_id" text not null references "users" ("id"), "ordinal" bigint not null, "role" text not null, "text" text not null, "venue_ids" text not null, "is_urgent" smallint not null, "created_at" bigint not null);
insert into "assistant_messages" values ('f16c2abe-0a93-4980-8a4e-9eb96b5fd4d7', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 1, 'user', 'Is there a café nearby?', '[]', 0, 1799236800000);
insert into "assistant_messages" values ('01c33c10-89a8-45a4-b693-c2e68c193fe6', 'fb12e6af-89fc-4cf0-b476-a677d28a8be7', 2, 'assistant', 'I found nothing like that (within 3 km of you). Try a longer distance or fewer conditions.', '[]', 0, 1799236800000);
CREATE INDEX "sessions_by_user" on "sessions" ("user_id");
CREATE INDEX "media_by_owner" on "media" ("owner_id");
CREATE INDEX "media_by_state" on "media" ("state", "created_at");
CREATE INDEX "media_uses_by_key" on "media_uses" ("key");
CREATE INDEX "dogs_by_owner" on "dogs" ("owner_id", "created_at");
CREATE INDEX "venue_versions_by_import" on "venue_versions" ("added_by", "number");
CREATE INDEX "venue_versions_replaced" on "venue_versions" ("replaced_by", "number") where "replaced_by" is not null;
CREATE VIEW venues as
    select number, added_by, place, listings from venue_versions
    where added_by <= (select live_import from venue_state)
      and (replaced_by is null or replaced_by > (select live_import from venue_state));
CREATE INDEX "venue_edits_by_revision" on "venue_edits" ("revision");
CREATE INDEX "saved_venues_by_member" on "saved_venues" ("user_id", "created_at", "venue_id");
CREATE INDEX "venue_voices_by_venue" on "venue_voices" ("venue_id", "fact", "value", "said_at");
CREATE INDEX "venue_voices_by_age" on "venue_voices" ("said_at");
CREATE INDEX "venue_ratings_by_venue" on "venue_ratings" ("venue_id", "stars");
CREATE INDEX "venue_tips_by_venue" on "venue_ratings" ("venue_id", "rated_at", "id") where "tip" is not null;
CREATE INDEX "venue_photos_by_venue" on "venue_photos" ("venue_id", "created_at", "id");
CREATE INDEX "users_by_position" on "users" ("lat", "lon", "id");
CREATE INDEX "likes_received" on "likes" ("to_dog_id", "kind", "created_at", "from_dog_id");
CREATE INDEX "blocks_received" on "blocks" ("blocked_id", "blocker_id");
CREATE INDEX "friendships_by_first_user" on "friendships" ("first_user_id");
CREATE INDEX "friendships_by_second_user" on "friendships" ("second_user_id");
CREATE INDEX "friendships_by_first_dog" on "friendships" ("first_dog_id");
CREATE INDEX "friendships_by_second_dog" on "friendships" ("second_dog_id");
CREATE INDEX "chats_by_activity" on "chats" ("user_id", "active_at", "friendship_id");
CREATE INDEX "messages_by_sender" on "messages" ("sender_id");
CREATE INDEX "messages_removed" on "messages" ("friendship_id", "removed", "seq") where "removed" = 1;
CREATE INDEX "posts_by_status" on "posts" ("status", "created_at", "id");
CREATE INDEX "posts_by_author" on "posts" ("author_id", "created_at", "id");
CREATE INDEX "posts_by_dog" on "posts" ("dog_id");
CREATE INDEX "post_likes_by_user" on "post_likes" ("user_id", "post_id");
CREATE INDEX "comments_by_post" on "comments" ("post_id", "created_at", "id");
CREATE INDEX "comments_by_author" on "comments" ("author_id", "post_id");
CREATE INDEX "reports_by_status" on "reports" ("status", "created_at", "id");
CREATE INDEX "reports_by_matter" on "reports" ("matter", "status");
CREATE INDEX "reports_by_reporter" on "reports" ("reporter_id", "matter");
CREATE INDEX "reports_by_author" on "reports" ("author_id");
CREATE INDEX "suspended_users" on "users" ("created_at", "id") where "status" = 'suspended';
CREATE INDEX "walks_by_user" on "walks" ("user_id", "started_at", "id");
CREATE UNIQUE INDEX "assistant_messages_by_user" on "assistant_messages" ("user_id", "ordinal");
CREATE TRIGGER guard_users before update on users
     when old.status = 'deleted' begin select raise(ignore); end;
CREATE TRIGGER guard_credentials_user_id before insert on "credentials"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_sessions_user_id before insert on "sessions"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_media_owner_id before insert on "media"
         when (select status from users where id = new."owner_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_dogs_owner_id before insert on "dogs"
         when (select status from users where id = new."owner_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_known_clients_user_id before insert on "known_clients"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_erasures_user_id before insert on "erasures"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_saved_venues_user_id before insert on "saved_venues"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_venue_voices_user_id before insert on "venue_voices"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_venue_ratings_user_id before insert on "venue_ratings"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_venue_photos_user_id before insert on "venue_photos"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_usage_counters_user_id before insert on "usage_counters"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_blocks_blocked_id before insert on "blocks"
         when (select status from users where id = new."blocked_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_blocks_blocker_id before insert on "blocks"
         when (select status from users where id = new."blocker_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_friendships_second_user_id before insert on "friendships"
         when (select status from users where id = new."second_user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_friendships_first_user_id before insert on "friendships"
         when (select status from users where id = new."first_user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_chats_friend_id before insert on "chats"
         when (select status from users where id = new."friend_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_chats_user_id before insert on "chats"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_messages_sender_id before insert on "messages"
         when (select status from users where id = new."sender_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_posts_author_id before insert on "posts"
         when (select status from users where id = new."author_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_post_likes_user_id before insert on "post_likes"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_comments_author_id before insert on "comments"
         when (select status from users where id = new."author_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_reports_reporter_id before insert on "reports"
         when (select status from users where id = new."reporter_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_walks_user_id before insert on "walks"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_walk_goals_user_id before insert on "walk_goals"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_assistant_messages_user_id before insert on "assistant_messages"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE INDEX "chats_unread" on "chats" ("user_id", "friend_id", "unread") where "unread" > 0;
commit;
