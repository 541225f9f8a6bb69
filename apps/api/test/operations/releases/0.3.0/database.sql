pragma foreign_keys = off;
begin;
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
insert into "kysely_migration" values ('2027-01-06-01-members', '2027-01-06T22:32:19.853Z');
insert into "kysely_migration" values ('2027-01-06-02-media', '2027-01-06T22:32:19.857Z');
insert into "kysely_migration" values ('2027-01-06-03-dogs', '2027-01-06T22:32:19.859Z');
insert into "kysely_migration" values ('2027-01-06-04-sockets', '2027-01-06T22:32:19.860Z');
insert into "kysely_migration" values ('2027-01-06-05-account', '2027-01-06T22:32:19.863Z');
insert into "kysely_migration" values ('2027-01-06-06-venues', '2027-01-06T22:32:19.866Z');
insert into "kysely_migration" values ('2027-01-06-07-venue-details', '2027-01-06T22:32:19.871Z');
insert into "kysely_migration" values ('2027-01-06-08-usage', '2027-01-06T22:32:19.872Z');
insert into "kysely_migration" values ('2027-01-06-09-match', '2027-01-06T22:32:19.875Z');
insert into "kysely_migration" values ('2027-01-06-10-chat', '2027-01-06T22:32:19.880Z');
insert into "kysely_migration" values ('2027-01-06-11-feed', '2027-01-06T22:32:19.884Z');
insert into "kysely_migration" values ('2027-01-06-12-reports', '2027-01-06T22:32:19.888Z');
insert into "kysely_migration" values ('2027-01-06-13-walks', '2027-01-06T22:32:19.890Z');
insert into "kysely_migration" values ('2027-01-06-14-assistant', '2027-01-06T22:32:19.892Z');
insert into "kysely_migration" values ('2027-01-06-15-deleted-members', '2027-01-06T22:32:19.897Z');
insert into "kysely_migration" values ('2027-01-06-16-dog-holders', '2027-01-06T22:32:19.898Z');
insert into "kysely_migration" values ('2027-01-06-17-unread-chats', '2027-01-06T22:32:19.899Z');
insert into "kysely_migration" values ('2027-01-06-18-venue-columns', '2027-01-06T22:32:19.909Z');
insert into "kysely_migration" values ('2027-01-06-19-shared-addresses', '2027-01-06T22:32:19.918Z');
insert into "kysely_migration" values ('2027-01-06-20-moderation', '2027-01-06T22:32:19.933Z');
insert into "kysely_migration" values ('2027-01-06-21-media-sizes', '2027-01-06T22:32:19.937Z');
insert into "kysely_migration" values ('2027-01-06-22-deleted-walks', '2027-01-06T22:32:19.940Z');
insert into "kysely_migration" values ('2027-01-06-23-deck-marks', '2027-01-06T22:32:19.944Z');
insert into "kysely_migration" values ('2027-01-06-24-assistant-searches', '2027-01-06T22:32:19.947Z');
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
insert into "kysely_migration_lock" values ('migration_lock', 0);
CREATE TABLE "users" ("id" text primary key, "username" text unique, "city" text, "lat" double precision, "lon" double precision, "time_zone" text default 'UTC' not null, "match_radius" integer default 10000 not null, "tier" text default 'free' not null, "tier_expires_at" bigint, "tier_renews" smallint default 0 not null, "role" text default 'member' not null, "status" text default 'active' not null, "created_at" bigint not null);
insert into "users" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'ownx1', NULL, 52.5195, 13.40756, 'UTC', 10000, 'premium', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 'frix2', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('49939c92-0c01-4241-aa66-272cc11628ab', 'strx3', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('4ae043de-6486-44ea-a0b1-024f1f405707', 'modx4', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'moderator', 'active', 1799236800000);
insert into "users" values ('58964ff7-d882-414d-8e76-18fdbfcd3ca7', 'susx5', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'suspended', 1799236800000);
insert into "users" values ('1f032b4b-6957-485f-b521-94a59048ee0f', 'strx6', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 'strx7', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('834c1921-f67b-4610-94a5-5b1a8b7d51e7', 'strx8', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'suspended', 1799236800000);
CREATE TABLE "sessions" ("token_hash" text primary key, "user_id" text not null references "users" ("id"), "created_at" bigint not null, "browser" text, "system" text, "last_used_at" bigint default 0 not null);
insert into "sessions" values ('jyJz7wEe8sw_YGSrxtEl1uwIX2GDOCc1oJKoD1DUdqk', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 1799236800000, NULL, NULL, 1799236800000);
insert into "sessions" values ('MhN-kwLIw5jCo-RMX-9WiLFVgIQ45tbGt72JiIkYtcc', 'a2d5a620-be1a-4522-9c32-5f58ad543500', 1799236800000, NULL, NULL, 1799236800000);
insert into "sessions" values ('7JKEqX9diE2hi3vGn21oOFWjZJX9Wd04uYdc1twLOko', '49939c92-0c01-4241-aa66-272cc11628ab', 1799236800000, NULL, NULL, 1799236800000);
insert into "sessions" values ('3sG2v-EjBQkMtnPZWo3mdVouUKbFVUMZqQzljXTZp2I', '4ae043de-6486-44ea-a0b1-024f1f405707', 1799236800000, NULL, NULL, 1799236800000);
insert into "sessions" values ('Yo0RmKyyDGQMJleGUMg0BtAlHrDxIcgTZLb7E9vC2h8', '58964ff7-d882-414d-8e76-18fdbfcd3ca7', 1799236800000, NULL, NULL, 1799236800000);
insert into "sessions" values ('yERbUbVZNG5hYvBohRTXP2P65GKBBgzpdarAMQSfoPs', '1f032b4b-6957-485f-b521-94a59048ee0f', 1799236800000, NULL, NULL, 1799236800000);
insert into "sessions" values ('ohWZjik47-u5Q6I8Mb7DiRgCuE0SXbLWVf05imEHS84', '2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 1799236800000, NULL, NULL, 1799236800000);
insert into "sessions" values ('C90Wvi6EUaBo4HncUOXNosdnAYitFHluUr751gDJEzE', '834c1921-f67b-4610-94a5-5b1a8b7d51e7', 1799236800000, NULL, NULL, 1799236800000);
CREATE TABLE "media" ("key" text primary key, "owner_id" text not null references "users" ("id"), "type" text not null, "aspect_ratio" double precision default 1 not null, "state" text not null, "created_at" bigint not null, "bytes" bigint);
insert into "media" values ('Hy9Hq-PyhfxRIluxVowB1A.jpg', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('pTwynR3geVitlZHRitktnw.jpg', 'a2d5a620-be1a-4522-9c32-5f58ad543500', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('u7EAc02kd2A1mKOd0p2FqA.jpg', '49939c92-0c01-4241-aa66-272cc11628ab', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('d1FmHaTQ7WuHyZ4cWRo4oQ.jpg', '4ae043de-6486-44ea-a0b1-024f1f405707', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('EKZG_LJJpIVv3NsndTo5bg.jpg', '58964ff7-d882-414d-8e76-18fdbfcd3ca7', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('NyQ06ozleOdVC8wkzDOUpg.jpg', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('v_NzUzn983IteUlJLfSDdA.jpg', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('frtCksBJVkOrpnM5MmD1-A.jpg', '1f032b4b-6957-485f-b521-94a59048ee0f', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('fTi38vifPjK_3I7qJgN8ZA.jpg', '2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('6IVMwGEjq1sTJBaezB_vZA.jpg', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('Qx7f1ymlR06LFYrR-fh8AQ.jpg', '834c1921-f67b-4610-94a5-5b1a8b7d51e7', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('psBDtyxAPMsBrPhmE75fUA.jpg', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('S-NmedYrMPLom9mc1uHocA.jpg', 'a2d5a620-be1a-4522-9c32-5f58ad543500', 'photo', 1.3333333333333333, 'used', 1799236800000, 861);
insert into "media" values ('_78xg5Go9CJUv3eillBB-w.jpg', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'photo', 1.3333333333333333, 'unused', 1799236800000, 861);
CREATE TABLE "media_uses" ("holder_id" text not null, "key" text not null references "media" ("key") on delete cascade, constraint "media_uses_pkey" primary key ("holder_id", "key"));
insert into "media_uses" values ('dog:001873f9-f7f9-45e0-840d-b78d4888543a', 'Hy9Hq-PyhfxRIluxVowB1A.jpg');
insert into "media_uses" values ('dog:112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 'pTwynR3geVitlZHRitktnw.jpg');
insert into "media_uses" values ('dog:e4c716fa-4eb8-4918-9dc9-fbdf3330b195', 'u7EAc02kd2A1mKOd0p2FqA.jpg');
insert into "media_uses" values ('dog:569abad6-1629-4eee-894a-24ca1d3ad9ea', 'd1FmHaTQ7WuHyZ4cWRo4oQ.jpg');
insert into "media_uses" values ('dog:4bd1dd31-6914-4e9b-8dc4-0f45366683f9', 'EKZG_LJJpIVv3NsndTo5bg.jpg');
insert into "media_uses" values ('post:8ffe7de7-09e0-4937-bf00-bd05fba9a281', 'NyQ06ozleOdVC8wkzDOUpg.jpg');
insert into "media_uses" values ('post:2c041e6d-2ed0-40c9-823a-6923e71510ba', 'v_NzUzn983IteUlJLfSDdA.jpg');
insert into "media_uses" values ('dog:e1c60c49-4ece-4b26-b7e9-ade8cd3b666f', 'frtCksBJVkOrpnM5MmD1-A.jpg');
insert into "media_uses" values ('dog:f0f342fb-2c71-48a2-af85-dd08245d19fd', 'fTi38vifPjK_3I7qJgN8ZA.jpg');
insert into "media_uses" values ('post:2a023829-775f-4595-8013-6df0605cd6c4', '6IVMwGEjq1sTJBaezB_vZA.jpg');
insert into "media_uses" values ('evidence:report:e7403bb3-3f40-4dbb-940a-4306ad2d7136', '6IVMwGEjq1sTJBaezB_vZA.jpg');
insert into "media_uses" values ('evidence:report:09a2bea5-7cb2-4b16-93ea-c345878ce5ad', 'Hy9Hq-PyhfxRIluxVowB1A.jpg');
insert into "media_uses" values ('evidence:report:550bf207-b449-49b4-bfbc-58333f7bb236', 'pTwynR3geVitlZHRitktnw.jpg');
insert into "media_uses" values ('dog:f58a450b-ccd3-4b1f-b3b3-1eefe76ec1ff', 'Qx7f1ymlR06LFYrR-fh8AQ.jpg');
insert into "media_uses" values ('evidence:report:4ce6afd8-cb8a-473b-863b-074c2654a968', 'Qx7f1ymlR06LFYrR-fh8AQ.jpg');
insert into "media_uses" values ('39f27ccc-dafc-4a7e-a0bd-f3b815321020', 'psBDtyxAPMsBrPhmE75fUA.jpg');
insert into "media_uses" values ('28959ac6-b23b-472f-8a9d-08d1bbd30282', 'S-NmedYrMPLom9mc1uHocA.jpg');
CREATE TABLE "dogs" ("id" text primary key, "owner_id" text not null references "users" ("id"), "name" text not null, "breed" text not null, "birth_date" text not null, "size" text not null, "energy" text not null, "bio" text not null, "photo_keys" text not null, "is_match_active" smallint not null, "created_at" bigint not null);
insert into "dogs" values ('001873f9-f7f9-45e0-840d-b78d4888543a', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["Hy9Hq-PyhfxRIluxVowB1A.jpg"]', 1, 1799236800000);
insert into "dogs" values ('112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 'a2d5a620-be1a-4522-9c32-5f58ad543500', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["pTwynR3geVitlZHRitktnw.jpg"]', 1, 1799236800000);
insert into "dogs" values ('e4c716fa-4eb8-4918-9dc9-fbdf3330b195', '49939c92-0c01-4241-aa66-272cc11628ab', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["u7EAc02kd2A1mKOd0p2FqA.jpg"]', 1, 1799236800000);
insert into "dogs" values ('569abad6-1629-4eee-894a-24ca1d3ad9ea', '4ae043de-6486-44ea-a0b1-024f1f405707', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["d1FmHaTQ7WuHyZ4cWRo4oQ.jpg"]', 1, 1799236800000);
insert into "dogs" values ('4bd1dd31-6914-4e9b-8dc4-0f45366683f9', '58964ff7-d882-414d-8e76-18fdbfcd3ca7', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["EKZG_LJJpIVv3NsndTo5bg.jpg"]', 1, 1799236800000);
insert into "dogs" values ('e1c60c49-4ece-4b26-b7e9-ade8cd3b666f', '1f032b4b-6957-485f-b521-94a59048ee0f', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["frtCksBJVkOrpnM5MmD1-A.jpg"]', 1, 1799236800000);
insert into "dogs" values ('f0f342fb-2c71-48a2-af85-dd08245d19fd', '2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["fTi38vifPjK_3I7qJgN8ZA.jpg"]', 1, 1799236800000);
insert into "dogs" values ('f58a450b-ccd3-4b1f-b3b3-1eefe76ec1ff', '834c1921-f67b-4610-94a5-5b1a8b7d51e7', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["Qx7f1ymlR06LFYrR-fh8AQ.jpg"]', 1, 1799236800000);
CREATE TABLE "attempts" ("subject" text not null, "id" text not null, "made_at" bigint not null, constraint "attempts_pkey" primary key ("subject", "id"));
CREATE TABLE "known_clients" ("user_id" text not null references "users" ("id"), "client_hash" text not null, "seen_at" bigint not null, constraint "known_clients_pkey" primary key ("user_id", "client_hash"));
insert into "known_clients" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 'Bf24kpM6QkXQUt8tHKZU-iuq54i6Fhd-3e3iyndw1jU', 1799236800000);
insert into "known_clients" values ('49939c92-0c01-4241-aa66-272cc11628ab', 'nwO3bN0g_PH_q4o0zdeOKZ2GmTV9i67fv9efgmjzRIc', 1799236800000);
insert into "known_clients" values ('4ae043de-6486-44ea-a0b1-024f1f405707', 'o-eMCC_HFqsyB3Cch6EmzbrbPW7_A_2Y5-FZNMbNZmE', 1799236800000);
insert into "known_clients" values ('58964ff7-d882-414d-8e76-18fdbfcd3ca7', '17l4OmgUCTIReYV3ZGxz10rSGm0osOcMCc1gLGfcdyU', 1799236800000);
insert into "known_clients" values ('1f032b4b-6957-485f-b521-94a59048ee0f', 'yKdH4NUQstFTMXn7lYkFZWuy9yP3j8_1t_c4sh4jHOU', 1799236800000);
insert into "known_clients" values ('2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 'NPoN2P9N7mBVluMVLbouNLpGHM0IgSwGDJtV-S9VE0c', 1799236800000);
insert into "known_clients" values ('834c1921-f67b-4610-94a5-5b1a8b7d51e7', 'OLMFWJvDN1IlZcvXOMMo9aZVRSWLCX8Psrxbu2MOLhs', 1799236800000);
insert into "known_clients" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'ldB4cEnPNaSibxbUE8lpB2WC4bSRf1i1BtjcAmJpofA', 1799236800000);
CREATE TABLE "erasures" ("user_id" text primary key references "users" ("id"));
CREATE TABLE "server_values" ("name" text primary key, "value" text not null);
insert into "server_values" values ('throttleKey', 'NBYuh_eBhJJ-VtBPO8_G8SDIOvRpgvJqAtjtd6VI5J0');
insert into "server_values" values ('choreClock', '{"at":1799236800000}');
CREATE TABLE "venue_state" ("revision" bigint not null, "live_import" integer not null, "last_import" integer not null, "last_number" integer not null, "import_seen_at" bigint, stale_locales integer not null default 0);
insert into "venue_state" values (18, 4, 4, 6, NULL, 0);
CREATE TABLE "venue_imports" ("id" integer primary key, "revision" bigint not null, "changes" integer not null);
insert into "venue_imports" values (1, 1, 1);
insert into "venue_imports" values (2, 2, 1);
insert into "venue_imports" values (3, 5, 2);
insert into "venue_imports" values (4, 6, 2);
CREATE TABLE "venue_edits" ("number" integer primary key, "revision" bigint not null, "edits" text not null);
insert into "venue_edits" values (5, 18, '{"community":{"facts":{"policy":{"value":"inside","voices":2}},"ratingSum":10,"ratingCount":2,"photoKeys":["psBDtyxAPMsBrPhmE75fUA.jpg"]}}');
CREATE TABLE "saved_venues" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "created_at" bigint not null, constraint "saved_venues_pkey" primary key ("user_id", "venue_id"));
insert into "saved_venues" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'v_5', 1799236800000);
insert into "saved_venues" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 'v_5', 1799236800000);
CREATE TABLE "venue_voices" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "fact" text not null, "value" text not null, "said_at" bigint not null, "dismissed_at" bigint, constraint "venue_voices_pkey" primary key ("user_id", "venue_id", "fact"));
insert into "venue_voices" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'v_5', 'policy', 'inside', 1799236800000, NULL);
insert into "venue_voices" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 'v_5', 'policy', 'inside', 1799236800000, NULL);
CREATE TABLE "venue_ratings" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "id" text primary key, "stars" smallint not null, "tip" text, "rated_at" bigint not null, constraint "venue_ratings_one_each" unique ("user_id", "venue_id"));
insert into "venue_ratings" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'v_5', '42ef2ae3-f801-4c11-8ad6-b3a54df74cfe', 5, 'Water @ the door', 1799236800000);
insert into "venue_ratings" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 'v_5', '6752e700-1ae7-460e-b51f-cbdf3023cc6f', 5, 'Water @ the door', 1799236800000);
CREATE TABLE "venue_photos" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "id" text primary key, "key" text not null, "created_at" bigint not null, constraint "venue_photos_once_each" unique ("user_id", "venue_id", "key"));
insert into "venue_photos" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'v_5', '39f27ccc-dafc-4a7e-a0bd-f3b815321020', 'psBDtyxAPMsBrPhmE75fUA.jpg', 1799236800000);
insert into "venue_photos" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 'v_5', '28959ac6-b23b-472f-8a9d-08d1bbd30282', 'S-NmedYrMPLom9mc1uHocA.jpg', 1799236800000);
CREATE TABLE "usage_counters" ("user_id" text primary key references "users" ("id"), "resets_at" bigint not null, "time_zone" text not null, "likes" integer not null, "questions" integer not null);
insert into "usage_counters" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 1799280000000, 'UTC', 2, 1);
insert into "usage_counters" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 1799280000000, 'UTC', 1, 0);
insert into "usage_counters" values ('1f032b4b-6957-485f-b521-94a59048ee0f', 1799280000000, 'UTC', 1, 0);
insert into "usage_counters" values ('2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 1799280000000, 'UTC', 1, 0);
CREATE TABLE "likes" ("from_dog_id" text not null references "dogs" ("id") on delete cascade, "to_dog_id" text not null references "dogs" ("id") on delete cascade, "kind" text not null, "friendship_id" text, "lapsed" smallint default 0 not null, "created_at" bigint not null, constraint "likes_pkey" primary key ("from_dog_id", "to_dog_id"));
insert into "likes" values ('001873f9-f7f9-45e0-840d-b78d4888543a', '112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', '001873f9-f7f9-45e0-840d-b78d4888543a', 'like', '020bfc94-87e8-4783-afef-db1a9d0c6eee', 0, 1799236800000);
insert into "likes" values ('e1c60c49-4ece-4b26-b7e9-ade8cd3b666f', '001873f9-f7f9-45e0-840d-b78d4888543a', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('001873f9-f7f9-45e0-840d-b78d4888543a', 'f0f342fb-2c71-48a2-af85-dd08245d19fd', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('f0f342fb-2c71-48a2-af85-dd08245d19fd', '001873f9-f7f9-45e0-840d-b78d4888543a', 'like', 'a2b0bfd2-11f6-4915-848a-b2fb75905472', 0, 1799236800000);
CREATE TABLE "blocks" ("blocker_id" text not null references "users" ("id"), "blocked_id" text not null references "users" ("id"), "created_at" bigint not null, constraint "blocks_pkey" primary key ("blocker_id", "blocked_id"));
insert into "blocks" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', '2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 1799236800000);
CREATE TABLE "friendships" ("id" text primary key, "first_user_id" text not null references "users" ("id"), "second_user_id" text not null references "users" ("id"), "first_dog_id" text references "dogs" ("id") on delete set null, "second_dog_id" text references "dogs" ("id") on delete set null, "status" text default 'active' not null, "last_seq" integer default 0 not null, "created_at" bigint not null);
insert into "friendships" values ('020bfc94-87e8-4783-afef-db1a9d0c6eee', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'a2d5a620-be1a-4522-9c32-5f58ad543500', '001873f9-f7f9-45e0-840d-b78d4888543a', '112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 'active', 1, 1799236800000);
insert into "friendships" values ('a2b0bfd2-11f6-4915-848a-b2fb75905472', '13f57b9d-975d-44aa-af69-3dcaf7e73055', '2ce5cd3c-2518-42a4-9586-dd9ba00530b8', '001873f9-f7f9-45e0-840d-b78d4888543a', 'f0f342fb-2c71-48a2-af85-dd08245d19fd', 'active', 0, 1799236800000);
CREATE TABLE "chats" ("user_id" text not null references "users" ("id"), "friend_id" text not null references "users" ("id"), "friendship_id" text not null references "friendships" ("id") on delete cascade, "read_seq" integer, "unread" integer default 0 not null, "active_at" bigint not null, constraint "chats_pkey" primary key ("friendship_id", "user_id"), constraint "chats_one_a_pair" unique ("friend_id", "user_id"));
insert into "chats" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'a2d5a620-be1a-4522-9c32-5f58ad543500', '020bfc94-87e8-4783-afef-db1a9d0c6eee', NULL, 0, 1799236800000);
insert into "chats" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', '13f57b9d-975d-44aa-af69-3dcaf7e73055', '020bfc94-87e8-4783-afef-db1a9d0c6eee', NULL, 1, 1799236800000);
insert into "chats" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', '2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 'a2b0bfd2-11f6-4915-848a-b2fb75905472', NULL, 0, 1799236800000);
insert into "chats" values ('2ce5cd3c-2518-42a4-9586-dd9ba00530b8', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'a2b0bfd2-11f6-4915-848a-b2fb75905472', NULL, 0, 1799236800000);
CREATE TABLE "messages" ("id" text primary key, "friendship_id" text not null references "friendships" ("id") on delete cascade, "seq" integer not null, "sender_id" text not null references "users" ("id"), "body" text not null, "removed" smallint default 0 not null, "sent_at" bigint not null, "read_at" bigint, constraint "messages_in_order" unique ("friendship_id", "seq"));
insert into "messages" values ('8b0645d8-e7ad-4b5f-af6f-f63e18fce915', '020bfc94-87e8-4783-afef-db1a9d0c6eee', 1, '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'Same park tomorrow?', 0, 1799236800000, NULL);
CREATE TABLE "posts" ("id" text primary key, "author_id" text not null references "users" ("id"), "dog_id" text references "dogs" ("id") on delete set null, "media_keys" text not null, "media_type" text not null, "aspect_ratio" double precision default 1 not null, "caption" text not null, "like_count" integer default 0 not null, "comment_count" integer default 0 not null, "status" text default 'published' not null, "created_at" bigint not null);
insert into "posts" values ('8ffe7de7-09e0-4937-bf00-bd05fba9a281', '13f57b9d-975d-44aa-af69-3dcaf7e73055', '001873f9-f7f9-45e0-840d-b78d4888543a', '["NyQ06ozleOdVC8wkzDOUpg.jpg"]', 'photo', 1.3333333333333333, 'At the lake', 2, 2, 'published', 1799236800000);
insert into "posts" values ('2c041e6d-2ed0-40c9-823a-6923e71510ba', '13f57b9d-975d-44aa-af69-3dcaf7e73055', '001873f9-f7f9-45e0-840d-b78d4888543a', '["v_NzUzn983IteUlJLfSDdA.jpg"]', 'photo', 1.3333333333333333, 'At the lake', 0, 0, 'published', 1799236800000);
insert into "posts" values ('2a023829-775f-4595-8013-6df0605cd6c4', '13f57b9d-975d-44aa-af69-3dcaf7e73055', NULL, '["6IVMwGEjq1sTJBaezB_vZA.jpg"]', 'photo', 1.3333333333333333, '', 0, 0, 'published', 1799236800000);
CREATE TABLE "post_likes" ("post_id" text not null references "posts" ("id") on delete cascade, "user_id" text not null references "users" ("id"), constraint "post_likes_pkey" primary key ("post_id", "user_id"));
insert into "post_likes" values ('8ffe7de7-09e0-4937-bf00-bd05fba9a281', 'a2d5a620-be1a-4522-9c32-5f58ad543500');
insert into "post_likes" values ('8ffe7de7-09e0-4937-bf00-bd05fba9a281', '13f57b9d-975d-44aa-af69-3dcaf7e73055');
CREATE TABLE "comments" ("id" text primary key, "post_id" text not null references "posts" ("id") on delete cascade, "author_id" text not null references "users" ("id"), "body" text not null, "created_at" bigint not null);
insert into "comments" values ('05d4d3d1-73bc-4f88-8e9b-f22b6a8349f8', '8ffe7de7-09e0-4937-bf00-bd05fba9a281', 'a2d5a620-be1a-4522-9c32-5f58ad543500', 'What a swimmer', 1799236800000);
insert into "comments" values ('58860fc4-43cc-4a42-9e45-76595124ebb5', '8ffe7de7-09e0-4937-bf00-bd05fba9a281', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'What a swimmer', 1799236800000);
insert into "comments" values ('93d9ea1b-09aa-4f72-964e-5010f5b7c25e', '2a023829-775f-4595-8013-6df0605cd6c4', '13f57b9d-975d-44aa-af69-3dcaf7e73055', '', 1799236800000);
CREATE TABLE "reports" ("id" text primary key, "reporter_id" text references "users" ("id"), "author_id" text references "users" ("id"), "target_type" text not null, "target_id" text not null, "matter" text not null, "reason" text not null, "venue_problem" text, "place" text, "status" text not null, "created_at" bigint not null, "evidence" text, "verdict" text, "undo" text, "decided_at" bigint, "moderator_id" text references "users" ("id"));
insert into "reports" values ('e7403bb3-3f40-4dbb-940a-4306ad2d7136', '49939c92-0c01-4241-aa66-272cc11628ab', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'post', '2a023829-775f-4595-8013-6df0605cd6c4', 'post:2a023829-775f-4595-8013-6df0605cd6c4', 'This does not belong here', NULL, NULL, 'open', 1799236800000, '{"subject":null,"text":"","mediaKeys":["6IVMwGEjq1sTJBaezB_vZA.jpg"],"mediaType":"photo","hidden":false,"place":null,"postId":"2a023829-775f-4595-8013-6df0605cd6c4","venueId":null,"id":"2a023829-775f-4595-8013-6df0605cd6c4","authorId":"13f57b9d-975d-44aa-af69-3dcaf7e73055"}', NULL, NULL, NULL, NULL);
insert into "reports" values ('09a2bea5-7cb2-4b16-93ea-c345878ce5ad', '49939c92-0c01-4241-aa66-272cc11628ab', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'dog', '001873f9-f7f9-45e0-840d-b78d4888543a', 'dog:001873f9-f7f9-45e0-840d-b78d4888543a', 'This does not belong here', NULL, NULL, 'open', 1799236800000, '{"subject":"Rex, Beagle","text":"","mediaKeys":["Hy9Hq-PyhfxRIluxVowB1A.jpg"],"mediaType":"photo","hidden":false,"place":null,"postId":null,"venueId":null,"id":"001873f9-f7f9-45e0-840d-b78d4888543a","authorId":"13f57b9d-975d-44aa-af69-3dcaf7e73055"}', NULL, NULL, NULL, NULL);
insert into "reports" values ('550bf207-b449-49b4-bfbc-58333f7bb236', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'a2d5a620-be1a-4522-9c32-5f58ad543500', 'dog', '112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 'dog:112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 'This does not belong here', NULL, NULL, 'open', 1799236800000, '{"subject":"Rex, Beagle","text":"","mediaKeys":["pTwynR3geVitlZHRitktnw.jpg"],"mediaType":"photo","hidden":false,"place":null,"postId":null,"venueId":null,"id":"112b1a6f-c75a-4a20-b7fd-27525fcfd9a2","authorId":"a2d5a620-be1a-4522-9c32-5f58ad543500"}', NULL, NULL, NULL, NULL);
insert into "reports" values ('b5032ee8-05eb-44ff-b41f-c0dbc7cec0c9', '13f57b9d-975d-44aa-af69-3dcaf7e73055', NULL, 'suggested_place', 'b5032ee8-05eb-44ff-b41f-c0dbc7cec0c9', 'suggested_place:b5032ee8-05eb-44ff-b41f-c0dbc7cec0c9', '', NULL, '{"name":"Corner Café","category":"cafe","lat":52.523417,"lon":13.411893,"address":"","openingHours":"","dogPolicy":"unknown"}', 'open', 1799236800000, NULL, NULL, NULL, NULL, NULL);
insert into "reports" values ('4ce6afd8-cb8a-473b-863b-074c2654a968', '13f57b9d-975d-44aa-af69-3dcaf7e73055', '834c1921-f67b-4610-94a5-5b1a8b7d51e7', 'dog', 'f58a450b-ccd3-4b1f-b3b3-1eefe76ec1ff', 'dog:f58a450b-ccd3-4b1f-b3b3-1eefe76ec1ff', 'This does not belong here', NULL, NULL, 'actioned', 1799236800000, '{"subject":"Rex, Beagle","text":"","mediaKeys":["Qx7f1ymlR06LFYrR-fh8AQ.jpg"],"mediaType":"photo","hidden":false,"place":null,"postId":null,"venueId":null,"id":"f58a450b-ccd3-4b1f-b3b3-1eefe76ec1ff","authorId":"834c1921-f67b-4610-94a5-5b1a8b7d51e7"}', 'suspend', '{"suspendedId":"834c1921-f67b-4610-94a5-5b1a8b7d51e7"}', 1799236800000, '4ae043de-6486-44ea-a0b1-024f1f405707');
insert into "reports" values ('2bfc7a66-4b44-43b5-9dcb-f8a03b294dac', '49939c92-0c01-4241-aa66-272cc11628ab', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'comment', '93d9ea1b-09aa-4f72-964e-5010f5b7c25e', 'comment:93d9ea1b-09aa-4f72-964e-5010f5b7c25e', 'This does not belong here', NULL, NULL, 'actioned', 1799236800000, '{"subject":null,"text":"Hm","mediaKeys":[],"mediaType":"photo","hidden":false,"place":null,"postId":"2a023829-775f-4595-8013-6df0605cd6c4","venueId":null,"id":"93d9ea1b-09aa-4f72-964e-5010f5b7c25e","authorId":"13f57b9d-975d-44aa-af69-3dcaf7e73055"}', 'remove', '{"removed":{"type":"comment","content":{"subject":null,"text":"Hm","mediaKeys":[],"mediaType":"photo","hidden":false,"place":null,"postId":"2a023829-775f-4595-8013-6df0605cd6c4","venueId":null,"id":"93d9ea1b-09aa-4f72-964e-5010f5b7c25e","authorId":"13f57b9d-975d-44aa-af69-3dcaf7e73055"}}}', 1799236800000, '4ae043de-6486-44ea-a0b1-024f1f405707');
CREATE TABLE "walks" ("id" text primary key, "user_id" text not null references "users" ("id"), "dog_ids" text not null, "started_at" bigint not null, "ended_at" bigint not null, "duration_sec" integer not null, "distance_m" integer not null, "sketch" text not null, "route" text not null);
insert into "walks" values ('8604c18e-3e71-4d20-8ddd-d87c9d29a153', '13f57b9d-975d-44aa-af69-3dcaf7e73055', '["001873f9-f7f9-45e0-840d-b78d4888543a"]', 1799233200000, 1799233800000, 600, 750, '[[48.2,16.37,1799233200000],[48.20033724560222,16.37,1799233230000],[48.200674491204445,16.37,1799233260000],[48.20101173680666,16.37,1799233290000],[48.20134898240888,16.37,1799233320000],[48.2016862280111,16.37,1799233350000],[48.20202347361332,16.37,1799233380000],[48.20236071921554,16.37,1799233410000],[48.20269796481776,16.37,1799233440000],[48.203035210419976,16.37,1799233470000],[48.2033724560222,16.37,1799233500000],[48.20370970162442,16.37,1799233530000],[48.20404694722664,16.37,1799233560000],[48.204384192828854,16.37,1799233590000],[48.20472143843108,16.37,1799233620000],[48.2050586840333,16.37,1799233650000],[48.205395929635515,16.37,1799233680000],[48.20573317523773,16.37,1799233710000],[48.20607042083996,16.37,1799233740000],[48.206407666442175,16.37,1799233770000],[48.20674491204439,16.37,1799233800000]]', '[[[48.2,16.37,1799233200000],[48.20033724560222,16.37,1799233230000],[48.200674491204445,16.37,1799233260000],[48.20101173680666,16.37,1799233290000],[48.20134898240888,16.37,1799233320000],[48.2016862280111,16.37,1799233350000],[48.20202347361332,16.37,1799233380000],[48.20236071921554,16.37,1799233410000],[48.20269796481776,16.37,1799233440000],[48.203035210419976,16.37,1799233470000],[48.2033724560222,16.37,1799233500000],[48.20370970162442,16.37,1799233530000],[48.20404694722664,16.37,1799233560000],[48.204384192828854,16.37,1799233590000],[48.20472143843108,16.37,1799233620000],[48.2050586840333,16.37,1799233650000],[48.205395929635515,16.37,1799233680000],[48.20573317523773,16.37,1799233710000],[48.20607042083996,16.37,1799233740000],[48.206407666442175,16.37,1799233770000],[48.20674491204439,16.37,1799233800000]]]');
CREATE TABLE "walk_goals" ("user_id" text primary key references "users" ("id"), "daily_minutes" integer not null, "daily_km" double precision not null);
insert into "walk_goals" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 45, 3.0);
CREATE TABLE "assistant_messages" ("id" text primary key, "user_id" text not null references "users" ("id"), "ordinal" bigint not null, "role" text not null, "text" text not null, "venue_ids" text not null, "is_urgent" smallint not null, "created_at" bigint not null, "search" text);
insert into "assistant_messages" values ('35f076f7-cbdd-48d9-bb1b-3e50a33dfe39', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 1, 'user', 'Is there a café nearby?', '[]', 0, 1799236800000, NULL);
insert into "assistant_messages" values ('523e82c0-e51b-4d21-956c-2cf64911314b', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 2, 'assistant', 'I know of nothing that is sure to fit (cafe, near you). Try another kind of place, or somewhere else.', '[]', 0, 1799236800000, '{"sort":"cafe","conditions":[],"mustBeOpen":false}');
CREATE TABLE "venue_versions" ("number" integer not null, "added_by" integer not null, "replaced_by" integer, "name" text not null, "category" text not null, "kind" text not null, "lat" double precision not null, "lon" double precision not null, "area_m2" double precision, "address" text, "near" text, "brand" text, "operator" text, "phone" text, "emergency_phone" text, "website" text, "cuisine" text, "opening_hours" text, "rating" double precision, "emergency" smallint, "time_zone" text not null, "country" text, "region" text, "source" text not null, "status" text not null, "fetched_at" bigint not null, "other_names" text, "facts" text, "facts_checked_at" text, "dog_seasons" text, "outline" text, "listings" text not null, constraint "venue_versions_pkey" primary key ("number", "added_by"));
insert into "venue_versions" values (1, 1, NULL, 'Tap Green', 'park', 'park', 52.523417, 13.411893, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'Europe/Berlin', 'DE', 'DE.16', 'osm', 'active', 1799236800000, NULL, NULL, NULL, NULL, NULL, '[{"origin":"node/1000001","lists":["test.osm"]}]');
insert into "venue_versions" values (2, 2, NULL, '37d6ea3c-dc4c-4ce7-b747-b0da741b24d2', 'cafe', 'cafe', 52.543417, 13.411893, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'Europe/Berlin', 'DE', 'DE.16', 'osm', 'active', 1799236800000, NULL, NULL, NULL, NULL, NULL, '[{"origin":"node/1000002","lists":["test.osm\t2"]}]');
insert into "venue_versions" values (3, 3, NULL, 'Corner Café', 'cafe', 'cafe', 52.523417, 13.411893, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'Europe/Berlin', 'DE', 'DE.16', 'osm', 'active', 1799236800000, NULL, '{"policy":"welcome"}', NULL, NULL, NULL, '[{"origin":"node/1000003","lists":["test.osm\t3"]}]');
insert into "venue_versions" values (4, 3, NULL, 'Night Vet', 'vet', 'vet', 52.523417, 13.411893, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '24/7', NULL, NULL, 'Europe/Berlin', 'DE', 'DE.16', 'osm', 'active', 1799236800000, NULL, NULL, NULL, NULL, NULL, '[{"origin":"node/1000004","lists":["test.osm\t3"]}]');
insert into "venue_versions" values (5, 4, NULL, 'Kept Kettle', 'cafe', 'cafe', 52.523417, 13.411893, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'Europe/Berlin', 'DE', 'DE.16', 'osm', 'active', 1799236800000, NULL, NULL, NULL, NULL, NULL, '[{"origin":"node/1000005","lists":["test.osm\t4"]}]');
insert into "venue_versions" values (6, 4, NULL, 'Spare Spoon', 'cafe', 'cafe', 52.523417, 13.411893, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, 'Europe/Berlin', 'DE', 'DE.16', 'osm', 'active', 1799236800000, NULL, NULL, NULL, NULL, NULL, '[{"origin":"node/1000006","lists":["test.osm\t4"]}]');
CREATE TABLE venue_sources (
    name text primary key, imported_at bigint not null, venue_count integer not null);
insert into "venue_sources" values ('test.osm', 1799236800000, 2);
CREATE TABLE "credentials" (
     user_id text primary key references users (id),
     email text not null,
     password_hash text not null,
     recovery_hash text,
     constraint credentials_by_pair unique (email, password_hash));
insert into "credentials" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', 'marker.a098f9788aeb@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$vadyft03U9EPJZNmKNzqmg$lVPa9pF5V1/7MisVOzIvSp1nMov4J6HU01ieppd/vGg', 'FliG8BAu9LQXWrWIkusBn7LG5CARI5wst6Iki-B4H3c');
insert into "credentials" values ('a2d5a620-be1a-4522-9c32-5f58ad543500', 'marker.8eaebdf29914@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$s2oOv5jC7NRy/hOs2uTwRw$3Sr9CK8IXogJt09WNUok3xltUwB9MobuDPf9jcrb0x0', 'I63sBZZ64PbmHpoFlFxqhq_611lvcKd3gr3qStrxPLs');
insert into "credentials" values ('49939c92-0c01-4241-aa66-272cc11628ab', 'marker.78f2a251aeec@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$dg60WgdFHtbLHImEsgnJCA$6Vrz4dZHRBqvfwQC1Aoyc/LBZJL+NKBLYiR38Hcfhrg', 'zaPIPLkCsRn0gxgJPGek42KmobLBxqJzO5q52i3la7s');
insert into "credentials" values ('4ae043de-6486-44ea-a0b1-024f1f405707', 'marker.e35df53cd6a6@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$ivnN0bmKLcOq/FA0sk7aZQ$WJzi+WbNxb8FtEh41Qd51/8xNjwI5ccDYmpLJkLQySs', 'NwiXEaUsfffkbaN7oofBurowySLfoRPMJui5e4Y67wc');
insert into "credentials" values ('58964ff7-d882-414d-8e76-18fdbfcd3ca7', 'marker.033df399c2ca@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$5nf0CHoxkAJ5y958wr+98g$Z4KAgwJ8KOp9UmyQoSKgC4LUbIJ5JzxykbqUOZbifYA', 'lUxYHTvLdS2AmnIue2EMLab41ZPkikmHsuaGL1Jt-v4');
insert into "credentials" values ('1f032b4b-6957-485f-b521-94a59048ee0f', 'marker.73848e803fbe@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$EwUDGLlyuiu1hkUwHpacxw$wbcW9OnQQSMG5sNRLHLOnh0gUVEeNVKz/ovbGQGk5wM', 'MjTi-wXnuV2pia0hf16VVCX9NvpFJKSE3mVwP6PHUrQ');
insert into "credentials" values ('2ce5cd3c-2518-42a4-9586-dd9ba00530b8', 'marker.2a18185b6958@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$CgyhW9wXK2G1c9oNtcl4Xg$skK/dKroWB3xAmxuzj6KOQdzWLNro5+eokwfhdhi8bo', 'dBYhRIjv8CNTU4KlSfDH4MrzsKlfPkXcAAkiXlj4Z1g');
insert into "credentials" values ('834c1921-f67b-4610-94a5-5b1a8b7d51e7', 'marker.974f74331355@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$qcvraq8idOTJv7AiK9CVcg$eZqUyjEhKhc7Fz1IYfeFd79dqmeGGo+mIUAQRYdGjR4', 'SAzclcw2L3Y6_FZHWujF4smPsMRoX1s88xlZ0NRuMgA');
CREATE TABLE "notices" ("id" text primary key, "user_id" text not null references "users" ("id"), "target_type" text not null, "target_id" text not null, "outcome" text not null, "excerpt" text not null, "created_at" bigint not null, constraint "notices_one_each" unique ("user_id", "target_type", "target_id"));
insert into "notices" values ('9848ef42-f152-4538-81f4-76fe56abf6e2', '13f57b9d-975d-44aa-af69-3dcaf7e73055', 'comment', '93d9ea1b-09aa-4f72-964e-5010f5b7c25e', 'removed', 'Hm', 1799236800000);
CREATE TABLE "vote_state" ("counted_from" bigint primary key);
insert into "vote_state" values (1751803200000);
CREATE TABLE "venue_recounts" ("venue_id" text primary key);
CREATE TABLE "deleted_walks" ("user_id" text not null references "users" ("id"), "id" text not null, constraint "deleted_walks_key" primary key ("user_id", "id"));
insert into "deleted_walks" values ('13f57b9d-975d-44aa-af69-3dcaf7e73055', '4b2f6609-073a-45f1-9598-0717dc163c35');
CREATE TABLE "deck_cells" ("lat" double precision not null, "lon" double precision not null, "arrivals" bigint not null, constraint "deck_cells_pkey" primary key ("lat", "lon"));
insert into "deck_cells" values (52.5195, 13.40756, 19);
CREATE TABLE "deck_entries" ("lat" double precision not null, "lon" double precision not null, "dog_id" text not null references "dogs" ("id") on delete cascade, "arrival" bigint not null, constraint "deck_entries_pkey" primary key ("dog_id"));
insert into "deck_entries" values (52.5195, 13.40756, '001873f9-f7f9-45e0-840d-b78d4888543a', 3);
insert into "deck_entries" values (52.5195, 13.40756, '112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 5);
insert into "deck_entries" values (52.5195, 13.40756, 'e4c716fa-4eb8-4918-9dc9-fbdf3330b195', 7);
insert into "deck_entries" values (52.5195, 13.40756, '569abad6-1629-4eee-894a-24ca1d3ad9ea', 9);
insert into "deck_entries" values (52.5195, 13.40756, '4bd1dd31-6914-4e9b-8dc4-0f45366683f9', 12);
insert into "deck_entries" values (52.5195, 13.40756, 'e1c60c49-4ece-4b26-b7e9-ade8cd3b666f', 14);
insert into "deck_entries" values (52.5195, 13.40756, 'f0f342fb-2c71-48a2-af85-dd08245d19fd', 16);
insert into "deck_entries" values (52.5195, 13.40756, 'f58a450b-ccd3-4b1f-b3b3-1eefe76ec1ff', 19);
CREATE TABLE "deck_marks" ("lat" double precision not null, "lon" double precision not null, "dog_id" text not null references "dogs" ("id") on delete cascade, "arrival" bigint not null, constraint "deck_marks_pkey" primary key ("dog_id", "lat", "lon"));
insert into "deck_marks" values (52.5195, 13.40756, '001873f9-f7f9-45e0-840d-b78d4888543a', 7);
insert into "deck_marks" values (52.5195, 13.40756, '112b1a6f-c75a-4a20-b7fd-27525fcfd9a2', 7);
insert into "deck_marks" values (52.5195, 13.40756, 'e1c60c49-4ece-4b26-b7e9-ade8cd3b666f', 5);
insert into "deck_marks" values (52.5195, 13.40756, 'f0f342fb-2c71-48a2-af85-dd08245d19fd', 5);
CREATE INDEX "sessions_by_user" on "sessions" ("user_id");
CREATE INDEX "media_by_state" on "media" ("state", "created_at");
CREATE INDEX "media_uses_by_key" on "media_uses" ("key");
CREATE INDEX "dogs_by_owner" on "dogs" ("owner_id", "created_at");
CREATE INDEX "venue_edits_by_revision" on "venue_edits" ("revision");
CREATE INDEX "saved_venues_by_member" on "saved_venues" ("user_id", "created_at", "venue_id");
CREATE INDEX "venue_voices_by_venue" on "venue_voices" ("venue_id", "fact", "value", "said_at");
CREATE INDEX "venue_voices_by_age" on "venue_voices" ("said_at");
CREATE INDEX "venue_ratings_by_venue" on "venue_ratings" ("venue_id", "stars");
CREATE INDEX "venue_tips_by_venue" on "venue_ratings" ("venue_id", "rated_at", "id") where "tip" is not null;
CREATE INDEX "venue_photos_by_venue" on "venue_photos" ("venue_id", "created_at", "id");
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
CREATE INDEX "chats_unread" on "chats" ("user_id", "friend_id", "unread") where "unread" > 0;
CREATE INDEX venue_versions_by_import on venue_versions (added_by, number);
CREATE INDEX venue_versions_replaced on venue_versions (replaced_by, number)
    where replaced_by is not null;
CREATE INDEX "reports_by_decision" on "reports" ("decided_at", "id");
CREATE INDEX "reports_by_reporter_age" on "reports" ("reporter_id", "status", "created_at", "id");
CREATE INDEX "reports_by_moderator" on "reports" ("moderator_id");
CREATE INDEX undoable_reports on reports (decided_at) where undo is not null;
CREATE INDEX "media_by_owner" on "media" ("owner_id", "state", "bytes");
CREATE INDEX "media_unmeasured" on "media" ("bytes") where "bytes" is null;
CREATE INDEX "deck_entries_in_line" on "deck_entries" ("lat", "lon", "arrival", "dog_id");
CREATE TRIGGER guard_users before update on users
     when old.status = 'deleted' begin select raise(ignore); end;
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
CREATE VIEW venues as
    select number, added_by, name, category, kind, lat, lon, area_m2, address, near, brand, operator, phone, emergency_phone, website, cuisine, opening_hours, rating, emergency, time_zone, country, region, source, status, fetched_at, other_names, facts, facts_checked_at, dog_seasons, outline, listings from venue_versions
    where added_by <= (select live_import from venue_state)
      and (replaced_by is null or replaced_by > (select live_import from venue_state));
CREATE TRIGGER guard_credentials_user_id before insert on credentials
     when (select status from users where id = new.user_id) = 'deleted'
     begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_notices_user_id before insert on "notices"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER guard_deleted_walks_user_id before insert on "deleted_walks"
         when (select status from users where id = new."user_id") = 'deleted'
         begin select raise(abort, 'deleted member'); end;
CREATE TRIGGER deck_dog_added after insert on dogs for each row  begin 
    delete from deck_entries where dog_id in (select id from dogs where owner_id = new.owner_id);
    insert into deck_cells (lat, lon, arrivals)
      select lat, lon, 1 from users where id = new.owner_id and lat is not null
      on conflict (lat, lon) do update set arrivals = deck_cells.arrivals + 1;
    insert into deck_entries (dog_id, lat, lon, arrival)
      select dogs.id, users.lat, users.lon, deck_cells.arrivals from users
      join dogs on dogs.owner_id = users.id
      join deck_cells on deck_cells.lat = users.lat and deck_cells.lon = users.lon
      where users.id = new.owner_id; end;
CREATE TRIGGER deck_dog_deleted after delete on dogs for each row  begin 
    delete from deck_entries where dog_id in (select id from dogs where owner_id = old.owner_id);
    insert into deck_cells (lat, lon, arrivals)
      select lat, lon, 1 from users where id = old.owner_id and lat is not null
      on conflict (lat, lon) do update set arrivals = deck_cells.arrivals + 1;
    insert into deck_entries (dog_id, lat, lon, arrival)
      select dogs.id, users.lat, users.lon, deck_cells.arrivals from users
      join dogs on dogs.owner_id = users.id
      join deck_cells on deck_cells.lat = users.lat and deck_cells.lon = users.lon
      where users.id = old.owner_id; end;
CREATE TRIGGER deck_dog_changed after update on dogs for each row when (old.is_match_active is distinct from new.is_match_active) begin 
    delete from deck_entries where dog_id in (select id from dogs where owner_id = new.owner_id);
    insert into deck_cells (lat, lon, arrivals)
      select lat, lon, 1 from users where id = new.owner_id and lat is not null
      on conflict (lat, lon) do update set arrivals = deck_cells.arrivals + 1;
    insert into deck_entries (dog_id, lat, lon, arrival)
      select dogs.id, users.lat, users.lon, deck_cells.arrivals from users
      join dogs on dogs.owner_id = users.id
      join deck_cells on deck_cells.lat = users.lat and deck_cells.lon = users.lon
      where users.id = new.owner_id; end;
CREATE TRIGGER deck_owner_changed after update on users for each row when (old.lat is distinct from new.lat or old.lon is distinct from new.lon or old.status is distinct from new.status or old.tier is distinct from new.tier or old.tier_renews is distinct from new.tier_renews or old.tier_expires_at is distinct from new.tier_expires_at) begin 
    delete from deck_entries where dog_id in (select id from dogs where owner_id = new.id);
    insert into deck_cells (lat, lon, arrivals)
      select lat, lon, 1 from users where id = new.id and lat is not null
      on conflict (lat, lon) do update set arrivals = deck_cells.arrivals + 1;
    insert into deck_entries (dog_id, lat, lon, arrival)
      select dogs.id, users.lat, users.lon, deck_cells.arrivals from users
      join dogs on dogs.owner_id = users.id
      join deck_cells on deck_cells.lat = users.lat and deck_cells.lon = users.lon
      where users.id = new.id; end;
commit;
