pragma foreign_keys = off;
begin;
CREATE TABLE "kysely_migration" ("name" varchar(255) not null primary key, "timestamp" varchar(255) not null);
insert into "kysely_migration" values ('2027-01-06-01-members', '2027-01-06T09:34:12.035Z');
insert into "kysely_migration" values ('2027-01-06-02-media', '2027-01-06T09:34:12.051Z');
insert into "kysely_migration" values ('2027-01-06-03-dogs', '2027-01-06T09:34:12.052Z');
insert into "kysely_migration" values ('2027-01-06-04-sockets', '2027-01-06T09:34:12.072Z');
insert into "kysely_migration" values ('2027-01-06-05-account', '2027-01-06T09:34:12.075Z');
insert into "kysely_migration" values ('2027-01-06-06-venues', '2027-01-06T09:34:12.082Z');
insert into "kysely_migration" values ('2027-01-06-07-venue-details', '2027-01-06T09:34:12.099Z');
insert into "kysely_migration" values ('2027-01-06-08-usage', '2027-01-06T09:34:12.100Z');
insert into "kysely_migration" values ('2027-01-06-09-match', '2027-01-06T09:34:12.113Z');
insert into "kysely_migration" values ('2027-01-06-10-chat', '2027-01-06T09:34:12.116Z');
insert into "kysely_migration" values ('2027-01-06-11-feed', '2027-01-06T09:34:12.151Z');
insert into "kysely_migration" values ('2027-01-06-12-reports', '2027-01-06T09:34:12.166Z');
insert into "kysely_migration" values ('2027-01-06-13-walks', '2027-01-06T09:34:12.167Z');
insert into "kysely_migration" values ('2027-01-06-14-assistant', '2027-01-06T09:34:12.168Z');
insert into "kysely_migration" values ('2027-01-06-15-deleted-members', '2027-01-06T09:34:12.193Z');
CREATE TABLE "kysely_migration_lock" ("id" varchar(255) not null primary key, "is_locked" integer default 0 not null);
insert into "kysely_migration_lock" values ('migration_lock', 0);
CREATE TABLE "users" ("id" text primary key, "username" text unique, "city" text, "lat" double precision, "lon" double precision, "time_zone" text default 'UTC' not null, "match_radius" integer default 10000 not null, "tier" text default 'free' not null, "tier_expires_at" bigint, "tier_renews" smallint default 0 not null, "role" text default 'member' not null, "status" text default 'active' not null, "created_at" bigint not null);
insert into "users" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'ownx1', NULL, 52.5195, 13.40756, 'UTC', 10000, 'premium', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'frix2', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('08c44356-f35d-483b-989c-4197ce30f0e8', 'strx3', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('6644637f-2e6b-4eb8-a489-99b4491a112f', 'modx4', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'moderator', 'active', 1799236800000);
insert into "users" values ('de09142e-74b4-4015-8806-6c187ae9f8bc', 'susx5', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'suspended', 1799236800000);
insert into "users" values ('e85830cf-24a5-4985-a4d0-02b48f0fa1f2', 'strx6', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('7ceddabf-ede6-4014-abde-7206d7347f9e', 'strx7', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'active', 1799236800000);
insert into "users" values ('7419d1d6-2c73-4c87-9783-9f9ceb046c3d', 'strx8', NULL, 52.5195, 13.40756, 'UTC', 10000, 'free', NULL, 0, 'member', 'suspended', 1799236800000);
CREATE TABLE "credentials" ("user_id" text primary key references "users" ("id"), "email" text not null unique, "password_hash" text not null, "recovery_hash" text);
insert into "credentials" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'marker.84458b35c11b@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$vdyIjXwJmLcIypO9lp8Ebg$dFa6rlbWNDo+a1USLGwmNnc3EIcBstMEgaAwXV4/MkQ', 'h6ljg4zpJefJZungWZ1FCfXJAbu3xZOIUVH_SWDwHw0');
insert into "credentials" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'marker.8c305e6f3620@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$fBYBeV5JCuP72Vfzseg7GA$LI5SYBXL7XfPps2Ta/mmO8VRJnyGQZ5JWYKumWNExrM', 'srtKsQQdl89iKvb8IaLpfyIA34mZ28yG7PpJmg8z_eI');
insert into "credentials" values ('08c44356-f35d-483b-989c-4197ce30f0e8', 'marker.33519b95a476@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$jHUEZh0tz7DkhWXEJDVT6g$S+QtChM3FxXbFbPQTvYMseYyGcQHayUEqiBxkf+uCTc', 'Dwt1n8RrVQ6NQa2fMN5ZvivGhs_apNxSegk-WX0nz8A');
insert into "credentials" values ('6644637f-2e6b-4eb8-a489-99b4491a112f', 'marker.d2d41e1f00cd@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$sXBBg9XdxW0lv+v7chti1A$GJDSZHphEgfDG6qQg9I7a8FUzsXWuWs0pUF8LhCm6VM', 'vyAae8gJSVK9zTHAg3iC-NbtxqZW6JzZUre3qe9koc8');
insert into "credentials" values ('de09142e-74b4-4015-8806-6c187ae9f8bc', 'marker.a38cd0a5c55e@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$8uYZASBKtofU5eza317opQ$tEQUvQwThDtwvLSUhJnRE9P2w/uPXJU387NtElApAqk', 's56mrTO6VJmpp1KUsE3RLY9BosA_mM4g167VjWCwQio');
insert into "credentials" values ('e85830cf-24a5-4985-a4d0-02b48f0fa1f2', 'marker.89c7eb1ec0f4@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$e5sTbfmUwFeXhmpdPv9gmQ$f6IzO++wC2KVM7oMc9aLE3/76x/pu1K4gyhDWinaVaA', 'rII327m8kh_dDy51jA9ZX9tU0PnaTKgQnLbl5SaD_lo');
insert into "credentials" values ('7ceddabf-ede6-4014-abde-7206d7347f9e', 'marker.119d358dbb38@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$l8hhMz5E6zWFKktzzJqjjg$sxX23bX338BLNWPo/ar3kxt9oGQ4Ls191EfW5tGGz3I', 'lVInzGBkxG6wx132-pHr72YgGlOe7fkWu4ppLJB6e08');
insert into "credentials" values ('7419d1d6-2c73-4c87-9783-9f9ceb046c3d', 'marker.5cc9c18309f6@planted.example', '$argon2id$v=19$m=19456,t=2,p=1$PgzM2A15cPSGW27J4f5oUA$E03SJUO/yrupP54+9gV6e2jp7E1pIPeY3te/o5fDeXk', 'nXCaWRSrz8bVn3sgx-VAIQrDTdjsj_ZROmzmCKJEkxM');
CREATE TABLE "sessions" ("token_hash" text primary key, "user_id" text not null references "users" ("id"), "created_at" bigint not null);
insert into "sessions" values ('gqH5NddNjqYtgZMLAqY_NAmjwr9xQC-eKGXb7Y9SZww', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 1799236800000);
insert into "sessions" values ('j_l1IzEiQ7kZuCLv_UlzLN4Woq5HNZKGOQR7PafZKjs', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 1799236800000);
insert into "sessions" values ('8hShVx14KfilchKQGZYQoaaFP45yv9V71apaui6ZprE', '08c44356-f35d-483b-989c-4197ce30f0e8', 1799236800000);
insert into "sessions" values ('XDcTfLJNZO7wQdx2XOwNb3hEzJS97pkrNrJLNu_HJCQ', '6644637f-2e6b-4eb8-a489-99b4491a112f', 1799236800000);
insert into "sessions" values ('NUSQULCjFzwtkM2RFOlHB2hy8lWNjDPvcgheDupS7A0', 'de09142e-74b4-4015-8806-6c187ae9f8bc', 1799236800000);
insert into "sessions" values ('H8u9B0RqxUyfJqIsoFWOE-pDczlDvEp2NkO90J8iPGE', 'e85830cf-24a5-4985-a4d0-02b48f0fa1f2', 1799236800000);
insert into "sessions" values ('HaRbZuJi6bM_ofojbeTAAOV_XrI7NoZB908lDQwtezQ', '7ceddabf-ede6-4014-abde-7206d7347f9e', 1799236800000);
insert into "sessions" values ('p2r7G15xt6LL7SB8uYRJNFuWdEGhoePwo9KNLNYHlLI', '7419d1d6-2c73-4c87-9783-9f9ceb046c3d', 1799236800000);
CREATE TABLE "media" ("key" text primary key, "owner_id" text not null references "users" ("id"), "type" text not null, "aspect_ratio" double precision default 1 not null, "state" text not null, "created_at" bigint not null);
insert into "media" values ('UL_lCDloNBcIJGXqR9sFSA.jpg', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('O0QO_B43Mk8wprmPhhC30Q.jpg', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('JJRx2pq8ug61POZijcFy7Q.jpg', '08c44356-f35d-483b-989c-4197ce30f0e8', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('tjDvx5DInORW13f9UNpbeg.jpg', '6644637f-2e6b-4eb8-a489-99b4491a112f', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('vn0nnpdaVsV6ledbj1fBbw.jpg', 'de09142e-74b4-4015-8806-6c187ae9f8bc', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('zpIQxwH96i3t-YHOtO1TNg.jpg', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('cgWmvek3QUhnFRsOO6hKrA.jpg', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('fx73D6A6hHbEX7VcXoerCA.jpg', 'e85830cf-24a5-4985-a4d0-02b48f0fa1f2', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('9hvyUsBwDey_wqRFhZHhng.jpg', '7ceddabf-ede6-4014-abde-7206d7347f9e', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('HxDfSQRId_SwvQpTlfNKTg.jpg', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('zq3S7W2G3YWi6q8f6uImzQ.jpg', '7419d1d6-2c73-4c87-9783-9f9ceb046c3d', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('3iGH7lDEbgd9CniEE-zMig.jpg', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('e6rmC38ThU-Qwj_4WDPjcQ.jpg', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 'photo', 1.3333333333333333, 'used', 1799236800000);
insert into "media" values ('IiszUNlXrSKSstbko5CcJA.jpg', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'photo', 1.3333333333333333, 'unused', 1799236800000);
CREATE TABLE "media_uses" ("holder_id" text not null, "key" text not null references "media" ("key") on delete cascade, constraint "media_uses_pkey" primary key ("holder_id", "key"));
insert into "media_uses" values ('bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'UL_lCDloNBcIJGXqR9sFSA.jpg');
insert into "media_uses" values ('a690fbd8-04c0-4ba1-8ca2-f5329d6d292b', 'O0QO_B43Mk8wprmPhhC30Q.jpg');
insert into "media_uses" values ('0daca93e-effb-486c-8a9c-54d9b4e82377', 'JJRx2pq8ug61POZijcFy7Q.jpg');
insert into "media_uses" values ('eea7028f-a992-4518-b10e-65dae438a33d', 'tjDvx5DInORW13f9UNpbeg.jpg');
insert into "media_uses" values ('23db450d-1737-4e86-82f8-d526303d5c44', 'vn0nnpdaVsV6ledbj1fBbw.jpg');
insert into "media_uses" values ('post:59cf787c-804f-4700-9b9d-5328f70dd663', 'zpIQxwH96i3t-YHOtO1TNg.jpg');
insert into "media_uses" values ('post:9fe0ee23-69ae-409a-b400-99214e1fb3df', 'cgWmvek3QUhnFRsOO6hKrA.jpg');
insert into "media_uses" values ('28d0c60f-1f00-45e4-bc77-386e38deb657', 'fx73D6A6hHbEX7VcXoerCA.jpg');
insert into "media_uses" values ('ab530304-a6cc-4adb-8e59-415d2cfc6872', '9hvyUsBwDey_wqRFhZHhng.jpg');
insert into "media_uses" values ('post:6963c2bf-22a0-4c53-ba61-b7ee261056e5', 'HxDfSQRId_SwvQpTlfNKTg.jpg');
insert into "media_uses" values ('fb4a3135-e9a9-4d80-be56-f7adb4764613', 'zq3S7W2G3YWi6q8f6uImzQ.jpg');
insert into "media_uses" values ('79f7ef66-b75c-493a-848c-f383558de670', '3iGH7lDEbgd9CniEE-zMig.jpg');
insert into "media_uses" values ('e0ba77a2-5f86-4d74-bde2-feec9e02c2ed', 'e6rmC38ThU-Qwj_4WDPjcQ.jpg');
CREATE TABLE "dogs" ("id" text primary key, "owner_id" text not null references "users" ("id"), "name" text not null, "breed" text not null, "birth_date" text not null, "size" text not null, "energy" text not null, "bio" text not null, "photo_keys" text not null, "is_match_active" smallint not null, "created_at" bigint not null);
insert into "dogs" values ('bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["UL_lCDloNBcIJGXqR9sFSA.jpg"]', 1, 1799236800000);
insert into "dogs" values ('a690fbd8-04c0-4ba1-8ca2-f5329d6d292b', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["O0QO_B43Mk8wprmPhhC30Q.jpg"]', 1, 1799236800000);
insert into "dogs" values ('0daca93e-effb-486c-8a9c-54d9b4e82377', '08c44356-f35d-483b-989c-4197ce30f0e8', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["JJRx2pq8ug61POZijcFy7Q.jpg"]', 1, 1799236800000);
insert into "dogs" values ('eea7028f-a992-4518-b10e-65dae438a33d', '6644637f-2e6b-4eb8-a489-99b4491a112f', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["tjDvx5DInORW13f9UNpbeg.jpg"]', 1, 1799236800000);
insert into "dogs" values ('23db450d-1737-4e86-82f8-d526303d5c44', 'de09142e-74b4-4015-8806-6c187ae9f8bc', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["vn0nnpdaVsV6ledbj1fBbw.jpg"]', 1, 1799236800000);
insert into "dogs" values ('28d0c60f-1f00-45e4-bc77-386e38deb657', 'e85830cf-24a5-4985-a4d0-02b48f0fa1f2', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["fx73D6A6hHbEX7VcXoerCA.jpg"]', 1, 1799236800000);
insert into "dogs" values ('ab530304-a6cc-4adb-8e59-415d2cfc6872', '7ceddabf-ede6-4014-abde-7206d7347f9e', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["9hvyUsBwDey_wqRFhZHhng.jpg"]', 1, 1799236800000);
insert into "dogs" values ('fb4a3135-e9a9-4d80-be56-f7adb4764613', '7419d1d6-2c73-4c87-9783-9f9ceb046c3d', 'Rex', 'Beagle', '2022-05-14', 'medium', 'high', '', '["zq3S7W2G3YWi6q8f6uImzQ.jpg"]', 1, 1799236800000);
CREATE TABLE "attempts" ("subject" text not null, "id" text not null, "made_at" bigint not null, constraint "attempts_pkey" primary key ("subject", "id"));
CREATE TABLE "known_clients" ("user_id" text not null references "users" ("id"), "client_hash" text not null, "seen_at" bigint not null, constraint "known_clients_pkey" primary key ("user_id", "client_hash"));
insert into "known_clients" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'ZP-M9QM9TY0gngtFnSkEhChd5H4iOn3xCE0CWiz6yII', 1799236800000);
insert into "known_clients" values ('08c44356-f35d-483b-989c-4197ce30f0e8', 'd1Q5F-aeEpkqG1t3jz9kZ8EWGBrFaAMWpFE9RtSrqJc', 1799236800000);
insert into "known_clients" values ('6644637f-2e6b-4eb8-a489-99b4491a112f', 'NhJ96N-V_caBYzW47oqw4GWaXyIOMgjO4D4qHQR8hXc', 1799236800000);
insert into "known_clients" values ('de09142e-74b4-4015-8806-6c187ae9f8bc', 'Z5Zw7H9yRlNjik5n2QD1A7NbXgWCjY_cVyfHZZDO-2E', 1799236800000);
insert into "known_clients" values ('e85830cf-24a5-4985-a4d0-02b48f0fa1f2', 'ul6-GQxOjMf5zBChWWB8nFmlbVTHhENdK-XKb9hI1XE', 1799236800000);
insert into "known_clients" values ('7ceddabf-ede6-4014-abde-7206d7347f9e', 'RVb8mrqYL3bp0yWebctkQNB80m7qilOhzpDmFbvszKM', 1799236800000);
insert into "known_clients" values ('7419d1d6-2c73-4c87-9783-9f9ceb046c3d', 'M2vdumo65oCvFRb9dWD9YD6LYr4FTStMCrswClwNhCY', 1799236800000);
insert into "known_clients" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'KGPvtHjTUVAso_1AmX2D1KY5ULVjVw65sUyUqge8l64', 1799236800000);
CREATE TABLE "erasures" ("user_id" text primary key references "users" ("id"));
CREATE TABLE "server_values" ("name" text primary key, "value" text not null);
insert into "server_values" values ('throttleKey', '613Ik2FJ1yzZt0s1tfLkGcd38evlMZ-CcokcAdjfsEc');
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
insert into "venue_edits" values (1, 13, '{"community":{"facts":{"policy":{"value":"inside","voices":2}},"ratingSum":10,"ratingCount":2,"photoKeys":["e6rmC38ThU-Qwj_4WDPjcQ.jpg"]}}');
CREATE TABLE "saved_venues" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "created_at" bigint not null, constraint "saved_venues_pkey" primary key ("user_id", "venue_id"));
insert into "saved_venues" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'v_1', 1799236800000);
insert into "saved_venues" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'v_1', 1799236800000);
CREATE TABLE "venue_voices" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "fact" text not null, "value" text not null, "said_at" bigint not null, constraint "venue_voices_pkey" primary key ("user_id", "venue_id", "fact"));
insert into "venue_voices" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'v_1', 'policy', 'inside', 1799236800000);
insert into "venue_voices" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'v_1', 'policy', 'inside', 1799236800000);
CREATE TABLE "venue_ratings" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "id" text primary key, "stars" smallint not null, "tip" text, "rated_at" bigint not null, constraint "venue_ratings_one_each" unique ("user_id", "venue_id"));
insert into "venue_ratings" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'v_1', 'fb671b8e-2086-40ca-9869-5f297715f9ff', 5, 'Water @ the door', 1799236800000);
insert into "venue_ratings" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'v_1', 'f19e9c49-0762-4de9-b221-556e9aaeef6b', 5, 'Water @ the door', 1799236800000);
CREATE TABLE "venue_photos" ("user_id" text not null references "users" ("id"), "venue_id" text not null, "id" text primary key, "key" text not null, "created_at" bigint not null, constraint "venue_photos_once_each" unique ("user_id", "venue_id", "key"));
insert into "venue_photos" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'v_1', '79f7ef66-b75c-493a-848c-f383558de670', '3iGH7lDEbgd9CniEE-zMig.jpg', 1799236800000);
insert into "venue_photos" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'v_1', 'e0ba77a2-5f86-4d74-bde2-feec9e02c2ed', 'e6rmC38ThU-Qwj_4WDPjcQ.jpg', 1799236800000);
CREATE TABLE "usage_counters" ("user_id" text primary key references "users" ("id"), "resets_at" bigint not null, "time_zone" text not null, "likes" integer not null, "questions" integer not null);
insert into "usage_counters" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 1799280000000, 'UTC', 2, 1);
insert into "usage_counters" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 1799280000000, 'UTC', 1, 0);
insert into "usage_counters" values ('e85830cf-24a5-4985-a4d0-02b48f0fa1f2', 1799280000000, 'UTC', 1, 0);
insert into "usage_counters" values ('7ceddabf-ede6-4014-abde-7206d7347f9e', 1799280000000, 'UTC', 1, 0);
CREATE TABLE "likes" ("from_dog_id" text not null references "dogs" ("id") on delete cascade, "to_dog_id" text not null references "dogs" ("id") on delete cascade, "kind" text not null, "friendship_id" text, "lapsed" smallint default 0 not null, "created_at" bigint not null, constraint "likes_pkey" primary key ("from_dog_id", "to_dog_id"));
insert into "likes" values ('bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'a690fbd8-04c0-4ba1-8ca2-f5329d6d292b', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('a690fbd8-04c0-4ba1-8ca2-f5329d6d292b', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'like', 'fd60d4e9-c000-47cc-86c5-8c6b132d32c1', 0, 1799236800000);
insert into "likes" values ('28d0c60f-1f00-45e4-bc77-386e38deb657', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'ab530304-a6cc-4adb-8e59-415d2cfc6872', 'like', NULL, 0, 1799236800000);
insert into "likes" values ('ab530304-a6cc-4adb-8e59-415d2cfc6872', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'like', '83cab1e9-1742-4a4f-8358-a070e19de6d7', 0, 1799236800000);
CREATE TABLE "blocks" ("blocker_id" text not null references "users" ("id"), "blocked_id" text not null references "users" ("id"), "created_at" bigint not null, constraint "blocks_pkey" primary key ("blocker_id", "blocked_id"));
insert into "blocks" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', '7ceddabf-ede6-4014-abde-7206d7347f9e', 1799236800000);
CREATE TABLE "friendships" ("id" text primary key, "first_user_id" text not null references "users" ("id"), "second_user_id" text not null references "users" ("id"), "first_dog_id" text references "dogs" ("id") on delete set null, "second_dog_id" text references "dogs" ("id") on delete set null, "status" text default 'active' not null, "last_seq" integer default 0 not null, "created_at" bigint not null);
insert into "friendships" values ('fd60d4e9-c000-47cc-86c5-8c6b132d32c1', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'a690fbd8-04c0-4ba1-8ca2-f5329d6d292b', 'active', 1, 1799236800000);
insert into "friendships" values ('83cab1e9-1742-4a4f-8358-a070e19de6d7', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', '7ceddabf-ede6-4014-abde-7206d7347f9e', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'ab530304-a6cc-4adb-8e59-415d2cfc6872', 'active', 0, 1799236800000);
CREATE TABLE "chats" ("user_id" text not null references "users" ("id"), "friend_id" text not null references "users" ("id"), "friendship_id" text not null references "friendships" ("id") on delete cascade, "read_seq" integer, "unread" integer default 0 not null, "active_at" bigint not null, constraint "chats_pkey" primary key ("friendship_id", "user_id"), constraint "chats_one_a_pair" unique ("friend_id", "user_id"));
insert into "chats" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 'fd60d4e9-c000-47cc-86c5-8c6b132d32c1', NULL, 0, 1799236800000);
insert into "chats" values ('b12f4f76-8211-4b68-bc1b-98232a8750f7', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'fd60d4e9-c000-47cc-86c5-8c6b132d32c1', NULL, 1, 1799236800000);
insert into "chats" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', '7ceddabf-ede6-4014-abde-7206d7347f9e', '83cab1e9-1742-4a4f-8358-a070e19de6d7', NULL, 0, 1799236800000);
insert into "chats" values ('7ceddabf-ede6-4014-abde-7206d7347f9e', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', '83cab1e9-1742-4a4f-8358-a070e19de6d7', NULL, 0, 1799236800000);
CREATE TABLE "messages" ("id" text primary key, "friendship_id" text not null references "friendships" ("id") on delete cascade, "seq" integer not null, "sender_id" text not null references "users" ("id"), "body" text not null, "removed" smallint default 0 not null, "sent_at" bigint not null, "read_at" bigint, constraint "messages_in_order" unique ("friendship_id", "seq"));
insert into "messages" values ('41755585-e2c2-4a21-bc06-c900ef2ad715', 'fd60d4e9-c000-47cc-86c5-8c6b132d32c1', 1, 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'Same park tomorrow?', 0, 1799236800000, NULL);
CREATE TABLE "posts" ("id" text primary key, "author_id" text not null references "users" ("id"), "dog_id" text references "dogs" ("id") on delete set null, "media_keys" text not null, "media_type" text not null, "aspect_ratio" double precision default 1 not null, "caption" text not null, "like_count" integer default 0 not null, "comment_count" integer default 0 not null, "status" text default 'published' not null, "created_at" bigint not null);
insert into "posts" values ('59cf787c-804f-4700-9b9d-5328f70dd663', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', '["zpIQxwH96i3t-YHOtO1TNg.jpg"]', 'photo', 1.3333333333333333, 'At the lake', 2, 2, 'published', 1799236800000);
insert into "posts" values ('9fe0ee23-69ae-409a-b400-99214e1fb3df', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', '["cgWmvek3QUhnFRsOO6hKrA.jpg"]', 'photo', 1.3333333333333333, 'At the lake', 0, 0, 'published', 1799236800000);
insert into "posts" values ('6963c2bf-22a0-4c53-ba61-b7ee261056e5', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', NULL, '["HxDfSQRId_SwvQpTlfNKTg.jpg"]', 'photo', 1.3333333333333333, '', 0, 0, 'published', 1799236800000);
CREATE TABLE "post_likes" ("post_id" text not null references "posts" ("id") on delete cascade, "user_id" text not null references "users" ("id"), constraint "post_likes_pkey" primary key ("post_id", "user_id"));
insert into "post_likes" values ('59cf787c-804f-4700-9b9d-5328f70dd663', 'b12f4f76-8211-4b68-bc1b-98232a8750f7');
insert into "post_likes" values ('59cf787c-804f-4700-9b9d-5328f70dd663', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215');
CREATE TABLE "comments" ("id" text primary key, "post_id" text not null references "posts" ("id") on delete cascade, "author_id" text not null references "users" ("id"), "body" text not null, "created_at" bigint not null);
insert into "comments" values ('0820b87b-d481-412c-8b81-e00dd64a50b9', '59cf787c-804f-4700-9b9d-5328f70dd663', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 'What a swimmer', 1799236800000);
insert into "comments" values ('b84dd28f-bedc-4fd8-9ff0-ff9bbaa08daa', '59cf787c-804f-4700-9b9d-5328f70dd663', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'What a swimmer', 1799236800000);
CREATE TABLE "reports" ("id" text primary key, "reporter_id" text references "users" ("id"), "author_id" text references "users" ("id"), "target_type" text not null, "target_id" text not null, "matter" text not null, "reason" text not null, "venue_problem" text, "place" text, "status" text not null, "created_at" bigint not null);
insert into "reports" values ('1d1eb4b1-a465-4225-b5ac-8b6b9551afab', '08c44356-f35d-483b-989c-4197ce30f0e8', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'post', '6963c2bf-22a0-4c53-ba61-b7ee261056e5', 'post:6963c2bf-22a0-4c53-ba61-b7ee261056e5', 'This does not belong here', NULL, NULL, 'open', 1799236800000);
insert into "reports" values ('f2502f62-b377-44b4-8371-eb6255b8e457', '08c44356-f35d-483b-989c-4197ce30f0e8', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'dog', 'bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'dog:bd534601-eadd-43d6-8eca-7d33b6f0bea5', 'This does not belong here', NULL, NULL, 'open', 1799236800000);
insert into "reports" values ('0d48dd24-9ab1-47e2-b5ba-8da8dcdb7550', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 'b12f4f76-8211-4b68-bc1b-98232a8750f7', 'dog', 'a690fbd8-04c0-4ba1-8ca2-f5329d6d292b', 'dog:a690fbd8-04c0-4ba1-8ca2-f5329d6d292b', 'This does not belong here', NULL, NULL, 'open', 1799236800000);
insert into "reports" values ('570bf88e-f660-454d-91a0-96b5b377a85b', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', NULL, 'suggested_place', '570bf88e-f660-454d-91a0-96b5b377a85b', 'suggested_place:570bf88e-f660-454d-91a0-96b5b377a85b', '', NULL, '{"name":"Corner Café","category":"cafe","lat":52.523417,"lon":13.411893,"address":"","openingHours":"","dogPolicy":"unknown"}', 'open', 1799236800000);
insert into "reports" values ('2aa4bcae-a5ce-4684-bf85-8542c4be0128', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', '7419d1d6-2c73-4c87-9783-9f9ceb046c3d', 'dog', 'fb4a3135-e9a9-4d80-be56-f7adb4764613', 'dog:fb4a3135-e9a9-4d80-be56-f7adb4764613', 'This does not belong here', NULL, NULL, 'actioned', 1799236800000);
CREATE TABLE "walks" ("id" text primary key, "user_id" text not null references "users" ("id"), "dog_ids" text not null, "started_at" bigint not null, "ended_at" bigint not null, "duration_sec" integer not null, "distance_m" integer not null, "sketch" text not null, "route" text not null);
insert into "walks" values ('18fd1f9f-0aa1-48a2-9a70-d7803804defa', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', '["bd534601-eadd-43d6-8eca-7d33b6f0bea5"]', 1799233200000, 1799233800000, 600, 750, '[[48.2,16.37,1799233200000],[48.20033724560222,16.37,1799233230000],[48.200674491204445,16.37,1799233260000],[48.20101173680666,16.37,1799233290000],[48.20134898240888,16.37,1799233320000],[48.2016862280111,16.37,1799233350000],[48.20202347361332,16.37,1799233380000],[48.20236071921554,16.37,1799233410000],[48.20269796481776,16.37,1799233440000],[48.203035210419976,16.37,1799233470000],[48.2033724560222,16.37,1799233500000],[48.20370970162442,16.37,1799233530000],[48.20404694722664,16.37,1799233560000],[48.204384192828854,16.37,1799233590000],[48.20472143843108,16.37,1799233620000],[48.2050586840333,16.37,1799233650000],[48.205395929635515,16.37,1799233680000],[48.20573317523773,16.37,1799233710000],[48.20607042083996,16.37,1799233740000],[48.206407666442175,16.37,1799233770000],[48.20674491204439,16.37,1799233800000]]', '[[[48.2,16.37,1799233200000],[48.20033724560222,16.37,1799233230000],[48.200674491204445,16.37,1799233260000],[48.20101173680666,16.37,1799233290000],[48.20134898240888,16.37,1799233320000],[48.2016862280111,16.37,1799233350000],[48.20202347361332,16.37,1799233380000],[48.20236071921554,16.37,1799233410000],[48.20269796481776,16.37,1799233440000],[48.203035210419976,16.37,1799233470000],[48.2033724560222,16.37,1799233500000],[48.20370970162442,16.37,1799233530000],[48.20404694722664,16.37,1799233560000],[48.204384192828854,16.37,1799233590000],[48.20472143843108,16.37,1799233620000],[48.2050586840333,16.37,1799233650000],[48.205395929635515,16.37,1799233680000],[48.20573317523773,16.37,1799233710000],[48.20607042083996,16.37,1799233740000],[48.206407666442175,16.37,1799233770000],[48.20674491204439,16.37,1799233800000]]]');
CREATE TABLE "walk_goals" ("user_id" text primary key references "users" ("id"), "daily_minutes" integer not null, "daily_km" double precision not null);
insert into "walk_goals" values ('d398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 45, 3.0);
CREATE TABLE "assistant_messages" ("id" text primary key, "user_id" text not null references "users" ("id"), "ordinal" bigint not null, "role" text not null, "text" text not null, "venue_ids" text not null, "is_urgent" smallint not null, "created_at" bigint not null);
insert into "assistant_messages" values ('6af25fe2-71be-4320-b13a-6866f781036b', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 1, 'user', 'Is there a café nearby?', '[]', 0, 1799236800000);
insert into "assistant_messages" values ('33b46134-9236-4445-9db6-fdbeed385b85', 'd398e9cf-8ad8-4395-b6b1-37bd2ca6e215', 2, 'assistant', 'I found nothing like that (within 3 km). Try a longer distance or fewer conditions.', '[]', 0, 1799236800000);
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
commit;
