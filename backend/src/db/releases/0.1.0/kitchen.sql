SELECT pg_catalog.set_config('search_path', '', false);
CREATE TABLE public.day_items (
    id text NOT NULL,
    day_id text NOT NULL,
    menu_item_id text NOT NULL,
    "position" integer NOT NULL,
    name text NOT NULL,
    price_cents bigint NOT NULL,
    station_id text NOT NULL,
    start_qty bigint NOT NULL,
    restocked bigint NOT NULL,
    wasted bigint NOT NULL,
    sold bigint NOT NULL,
    sold_out integer NOT NULL,
    CONSTRAINT day_items_sold_check CHECK ((sold >= 0)),
    CONSTRAINT left_is_not_negative CHECK (((((start_qty + restocked) - wasted) - sold) >= 0))
);
CREATE TABLE public.days (
    id text NOT NULL,
    kitchen_id text NOT NULL,
    "position" integer NOT NULL,
    business_date text NOT NULL,
    status text NOT NULL,
    opened_at bigint NOT NULL,
    closed_at bigint,
    opened_by text NOT NULL,
    orders integer NOT NULL,
    items_sold bigint NOT NULL,
    paid_cents bigint NOT NULL,
    owed_cents bigint NOT NULL,
    CONSTRAINT days_status_check CHECK ((status = ANY (ARRAY['open'::text, 'closed'::text])))
);
CREATE TABLE public.kitchen_lock (
    id integer NOT NULL,
    last_seq bigint NOT NULL,
    setup_code text,
    CONSTRAINT kitchen_lock_id_check CHECK ((id = 1))
);
CREATE TABLE public.kitchens (
    id text NOT NULL,
    name text NOT NULL,
    currency text NOT NULL,
    time_zone text NOT NULL,
    created_at bigint NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.live_events (
    seq bigint NOT NULL,
    type text NOT NULL,
    order_id text,
    json text NOT NULL
);
CREATE TABLE public.menu_items (
    id text NOT NULL,
    kitchen_id text NOT NULL,
    "position" integer NOT NULL,
    name text NOT NULL,
    price_cents bigint NOT NULL,
    station_id text NOT NULL,
    archived integer NOT NULL,
    CONSTRAINT menu_items_price_cents_check CHECK ((price_cents >= 0))
);
CREATE TABLE public.order_lines (
    id text NOT NULL,
    order_id text NOT NULL,
    day_id text NOT NULL,
    order_number integer NOT NULL,
    "position" integer NOT NULL,
    day_item_id text NOT NULL,
    qty integer NOT NULL,
    unit_cents bigint NOT NULL,
    station_id text NOT NULL,
    CONSTRAINT order_lines_qty_check CHECK (((qty >= 1) AND (qty <= 50)))
);
CREATE TABLE public.order_parts (
    id text NOT NULL,
    order_id text NOT NULL,
    day_id text NOT NULL,
    order_number integer NOT NULL,
    "position" integer NOT NULL,
    station_id text NOT NULL,
    collected_at bigint,
    collected_by text,
    lines_version integer NOT NULL
);
CREATE TABLE public.orders (
    id text NOT NULL,
    day_id text NOT NULL,
    number integer NOT NULL,
    track_token text NOT NULL,
    label text,
    status text NOT NULL,
    payment text NOT NULL,
    total_cents bigint NOT NULL,
    created_by text NOT NULL,
    created_at bigint NOT NULL,
    first_pickup_at bigint,
    completed_at bigint,
    version integer NOT NULL,
    request_digest text NOT NULL,
    CONSTRAINT orders_payment_check CHECK ((payment = ANY (ARRAY['paid'::text, 'to_be_paid'::text])))
);
CREATE TABLE public.sessions (
    id text NOT NULL,
    staff_id text NOT NULL,
    token_hash text NOT NULL,
    device_key_hash text NOT NULL,
    device_label text NOT NULL,
    started_at bigint NOT NULL,
    revoked integer NOT NULL,
    revoked_seq bigint
);
CREATE TABLE public.staff (
    id text NOT NULL,
    kitchen_id text NOT NULL,
    "position" integer NOT NULL,
    name text NOT NULL,
    name_key text NOT NULL,
    role text NOT NULL,
    pin_hash text NOT NULL,
    active integer NOT NULL,
    failed_attempts integer NOT NULL,
    locked_until bigint,
    created_at bigint NOT NULL,
    CONSTRAINT staff_role_check CHECK ((role = ANY (ARRAY['counter'::text, 'station'::text, 'pickup'::text, 'admin'::text])))
);
CREATE TABLE public.stations (
    id text NOT NULL,
    kitchen_id text NOT NULL,
    "position" integer NOT NULL,
    name text NOT NULL,
    sort integer NOT NULL,
    archived integer NOT NULL
);
CREATE TABLE public.stock_events (
    id text NOT NULL,
    day_item_id text NOT NULL,
    kind text NOT NULL,
    qty integer NOT NULL,
    reason text,
    staff_id text NOT NULL,
    at bigint NOT NULL,
    CONSTRAINT stock_events_kind_check CHECK (((kind = 'sale'::text) OR (kind = 'return'::text) OR (kind = 'start'::text) OR (kind = 'restock'::text) OR (kind = 'waste'::text))),
    CONSTRAINT stock_events_qty_check CHECK ((qty >= 0))
);
CREATE TABLE public.stranger_guesses (
    staff_id text NOT NULL,
    at bigint NOT NULL
);
INSERT INTO public.day_items VALUES ('e268ac03-cb1a-46d4-8e95-c0f4e8802808', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 'db613291-beac-47cd-945b-b17aaf2d02f1', 5, 'ਕੜਾਹ ਪ੍ਰਸ਼ਾਦ', 0, '8b62a948-ed29-4427-bc07-daa6bed8908c', 5, 0, 0, 2, 0);
INSERT INTO public.day_items VALUES ('d16c1168-7fef-4f86-a479-587b8ab18117', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 'c1d987f5-455c-40bc-a878-bafb711695d1', 0, 'Dal', 250, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 10, 6, 0, 5, 0);
INSERT INTO public.day_items VALUES ('aa808e75-9c42-410b-bb9f-6e55c1754072', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 'b5f3cc28-102f-4812-bdc1-0b043d6644c8', 2, 'Roti', 50, 'c216f2c0-f724-4beb-873d-1a5303489bce', 10, 0, 2, 5, 0);
INSERT INTO public.day_items VALUES ('19019383-2cc4-49dc-aacb-9a80d3764833', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 'c6b89e2d-2618-43b6-9520-f898c0a0b3a8', 4, 'ਖੀਰ', 120, '8b62a948-ed29-4427-bc07-daa6bed8908c', 5, 0, 0, 2, 0);
INSERT INTO public.day_items VALUES ('05dd0a38-7f5e-4263-9195-8a9f95a69bc5', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 'c1d987f5-455c-40bc-a878-bafb711695d1', 0, 'Dal', 200, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 10, 6, 0, 5, 0);
INSERT INTO public.day_items VALUES ('f6e46d34-4f46-4774-8266-452e38920ef3', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 'b5f3cc28-102f-4812-bdc1-0b043d6644c8', 2, 'Roti', 50, 'c216f2c0-f724-4beb-873d-1a5303489bce', 10, 0, 2, 5, 0);
INSERT INTO public.day_items VALUES ('51a7cebc-8f5e-4649-b44e-dffc9ad07cf7', '0e3278b3-7c42-46ce-8605-18b261dcf92c', '5aa6ff78-501c-42d1-9c0e-e72305c7a972', 3, 'Chai', 30, 'f4d9e853-104a-48fb-ac12-7ed55ea78029', 10, 0, 0, 3, 1);
INSERT INTO public.day_items VALUES ('78e4ac24-1f14-4368-a2cf-da91240e797a', '0e3278b3-7c42-46ce-8605-18b261dcf92c', '0764bcf8-8db8-487f-9bcc-96433af99461', 1, 'Rice', 150, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 10, 0, 0, 3, 0);
INSERT INTO public.day_items VALUES ('b1489a32-b852-4f46-a051-9d8080336bb0', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 'c6b89e2d-2618-43b6-9520-f898c0a0b3a8', 4, 'ਖੀਰ', 120, '8b62a948-ed29-4427-bc07-daa6bed8908c', 0, 0, 0, 0, 0);
INSERT INTO public.day_items VALUES ('cde81ae1-1558-471f-9242-39629ef8bd88', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', '0764bcf8-8db8-487f-9bcc-96433af99461', 1, 'Rice', 150, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 10, 0, 0, 1, 0);
INSERT INTO public.day_items VALUES ('e80d75ee-4b2f-4508-9dbf-bf759e12fd72', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', '5aa6ff78-501c-42d1-9c0e-e72305c7a972', 3, 'Chai', 30, 'f4d9e853-104a-48fb-ac12-7ed55ea78029', 10, 0, 0, 3, 1);
INSERT INTO public.days VALUES ('0e3278b3-7c42-46ce-8605-18b261dcf92c', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 0, '2027-01-15', 'closed', 1799994600000, 1799997000000, '03294c27-9f25-43c3-9ff7-5909e89c0290', 6, 18, 1230, 800);
INSERT INTO public.days VALUES ('c7e3ab71-302b-47db-9ca7-8c046f2c5284', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 1, '2027-01-16', 'open', 1800079800000, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 0, 0, 0, 0);
INSERT INTO public.kitchen_lock VALUES (1, 69, NULL);
INSERT INTO public.kitchens VALUES ('d2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 'ਗੁਰੂ ਕਾ ਲੰਗਰ', 'INR', 'Asia/Kolkata', 1799994600000);
INSERT INTO public.kysely_migration VALUES ('0001-first-release', '2027-01-06T10:37:33.003Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.live_events VALUES (1, 'staff.updated', NULL, '{"seq":1,"type":"staff.updated","staff_id":"2a9b368e-6091-4b67-aa39-85c861da64d6"}');
INSERT INTO public.live_events VALUES (2, 'staff.updated', NULL, '{"seq":2,"type":"staff.updated","staff_id":"13dcc03b-88af-4902-a58a-55f10b0502a9"}');
INSERT INTO public.live_events VALUES (3, 'staff.updated', NULL, '{"seq":3,"type":"staff.updated","staff_id":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29"}');
INSERT INTO public.live_events VALUES (4, 'kitchen.updated', NULL, '{"seq":4,"type":"kitchen.updated","kitchen":{"id":"d2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5","name":"Seva Kitchen","currency":"INR","time_zone":"Asia/Kolkata"},"stations":[{"id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","name":"Curry","sort":0,"archived":false}]}');
INSERT INTO public.live_events VALUES (5, 'kitchen.updated', NULL, '{"seq":5,"type":"kitchen.updated","kitchen":{"id":"d2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5","name":"Seva Kitchen","currency":"INR","time_zone":"Asia/Kolkata"},"stations":[{"id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","name":"Curry","sort":0,"archived":false},{"id":"c216f2c0-f724-4beb-873d-1a5303489bce","name":"Tandoor","sort":1,"archived":false}]}');
INSERT INTO public.live_events VALUES (6, 'kitchen.updated', NULL, '{"seq":6,"type":"kitchen.updated","kitchen":{"id":"d2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5","name":"Seva Kitchen","currency":"INR","time_zone":"Asia/Kolkata"},"stations":[{"id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","name":"Curry","sort":0,"archived":false},{"id":"c216f2c0-f724-4beb-873d-1a5303489bce","name":"Tandoor","sort":1,"archived":false},{"id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","name":"Drinks","sort":2,"archived":false}]}');
INSERT INTO public.live_events VALUES (7, 'day.opened', NULL, '{"seq":7,"type":"day.opened","day":{"id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","business_date":"2027-01-15","status":"open","opened_at":"2027-01-15T06:30:00.000Z","closed_at":null},"items":[{"id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false},{"id":"78e4ac24-1f14-4368-a2cf-da91240e797a","menu_item_id":"0764bcf8-8db8-487f-9bcc-96433af99461","name":"Rice","price_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false},{"id":"f6e46d34-4f46-4774-8266-452e38920ef3","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false},{"id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (8, 'kitchen.updated', NULL, '{"seq":8,"type":"kitchen.updated","kitchen":{"id":"d2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5","name":"ਗੁਰੂ ਕਾ ਲੰਗਰ","currency":"INR","time_zone":"Asia/Kolkata"},"stations":[{"id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","name":"Curry","sort":0,"archived":false},{"id":"c216f2c0-f724-4beb-873d-1a5303489bce","name":"Tandoor","sort":1,"archived":false},{"id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","name":"Drinks","sort":2,"archived":false}]}');
INSERT INTO public.live_events VALUES (9, 'kitchen.updated', NULL, '{"seq":9,"type":"kitchen.updated","kitchen":{"id":"d2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5","name":"ਗੁਰੂ ਕਾ ਲੰਗਰ","currency":"INR","time_zone":"Asia/Kolkata"},"stations":[{"id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","name":"Curry","sort":0,"archived":false},{"id":"c216f2c0-f724-4beb-873d-1a5303489bce","name":"Tandoor","sort":1,"archived":false},{"id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","name":"Drinks","sort":2,"archived":false},{"id":"8b62a948-ed29-4427-bc07-daa6bed8908c","name":"ਮਿੱਠਾ","sort":3,"archived":false}]}');
INSERT INTO public.live_events VALUES (10, 'staff.updated', NULL, '{"seq":10,"type":"staff.updated","staff_id":"250951b5-e6d4-4628-b0a9-a93e42852272"}');
INSERT INTO public.live_events VALUES (11, 'staff.updated', NULL, '{"seq":11,"type":"staff.updated","staff_id":"2ec99790-c68f-44a5-a979-aa5c0b07e785"}');
INSERT INTO public.live_events VALUES (12, 'staff.updated', NULL, '{"seq":12,"type":"staff.updated","staff_id":"a74f2aba-5d59-4370-abc6-8f3a152b85b9"}');
INSERT INTO public.live_events VALUES (13, 'order.created', '77241559-f6b4-4256-a157-0ebe0798c024', '{"seq":13,"type":"order.created","order":{"id":"77241559-f6b4-4256-a157-0ebe0798c024","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":1,"track_token":"XsZlmb8aj5HYNQF0FkecTc","label":"ਹਰਪ੍ਰੀਤ","status":"being_prepared","payment":"paid","version":1,"created_at":"2027-01-15T06:30:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":600,"lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":2,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"f6e46d34-4f46-4774-8266-452e38920ef3","qty":4,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (14, 'stock.changed', NULL, '{"seq":14,"type":"stock.changed","items":[{"id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":2,"left":8,"sold_out":false},{"id":"f6e46d34-4f46-4774-8266-452e38920ef3","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":4,"left":6,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (15, 'order.updated', '77241559-f6b4-4256-a157-0ebe0798c024', '{"seq":15,"type":"order.updated","order":{"id":"77241559-f6b4-4256-a157-0ebe0798c024","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":1,"track_token":"XsZlmb8aj5HYNQF0FkecTc","label":"ਹਰਪ੍ਰੀਤ","status":"partly_collected","payment":"paid","total_cents":600,"version":2,"created_at":"2027-01-15T06:30:00.000Z","first_pickup_at":"2027-01-15T06:34:00.000Z","completed_at":null,"lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":2,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"f6e46d34-4f46-4774-8266-452e38920ef3","qty":4,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":"2027-01-15T06:34:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (17, 'order.created', '599e167b-1ec9-4339-8422-ad6fd3ce493f', '{"seq":17,"type":"order.created","order":{"id":"599e167b-1ec9-4339-8422-ad6fd3ce493f","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":2,"track_token":"aAJj1LrpmbOvwXYZcQIB81","label":null,"status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-15T06:38:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":210,"lines":[{"day_item_id":"78e4ac24-1f14-4368-a2cf-da91240e797a","qty":1,"unit_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","qty":2,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (16, 'order.updated', '77241559-f6b4-4256-a157-0ebe0798c024', '{"seq":16,"type":"order.updated","order":{"id":"77241559-f6b4-4256-a157-0ebe0798c024","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":1,"track_token":"XsZlmb8aj5HYNQF0FkecTc","label":"ਹਰਪ੍ਰੀਤ","status":"picked_up","payment":"paid","total_cents":600,"version":3,"created_at":"2027-01-15T06:30:00.000Z","first_pickup_at":"2027-01-15T06:34:00.000Z","completed_at":"2027-01-15T06:38:00.000Z","lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":2,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"f6e46d34-4f46-4774-8266-452e38920ef3","qty":4,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":"2027-01-15T06:34:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":"2027-01-15T06:38:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1}]}}');
INSERT INTO public.live_events VALUES (19, 'order.updated', '599e167b-1ec9-4339-8422-ad6fd3ce493f', '{"seq":19,"type":"order.updated","order":{"id":"599e167b-1ec9-4339-8422-ad6fd3ce493f","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":2,"track_token":"aAJj1LrpmbOvwXYZcQIB81","label":null,"status":"partly_collected","payment":"to_be_paid","total_cents":210,"version":2,"created_at":"2027-01-15T06:38:00.000Z","first_pickup_at":"2027-01-15T06:42:00.000Z","completed_at":null,"lines":[{"day_item_id":"78e4ac24-1f14-4368-a2cf-da91240e797a","qty":1,"unit_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","qty":2,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":"2027-01-15T06:42:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1}]}}');
INSERT INTO public.live_events VALUES (22, 'order.updated', '974461a9-dca7-4ad9-87d1-abfc431e24eb', '{"seq":22,"type":"order.updated","order":{"id":"974461a9-dca7-4ad9-87d1-abfc431e24eb","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":3,"track_token":"uRP3bKrpMbNEUg03oqnJmp","label":null,"status":"cancelled","payment":"paid","total_cents":200,"version":2,"created_at":"2027-01-15T06:42:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":1,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (23, 'stock.changed', NULL, '{"seq":23,"type":"stock.changed","items":[{"id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":2,"left":8,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (26, 'order.updated', 'c11639d8-77b8-4177-b40c-4ed69b68da9e', '{"seq":26,"type":"order.updated","order":{"id":"c11639d8-77b8-4177-b40c-4ed69b68da9e","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":4,"track_token":"GiEJtV7vPZgPpHkkO1CqUG","label":"O''Neil, \"row 2\"","status":"being_prepared","payment":"to_be_paid","total_cents":630,"version":2,"created_at":"2027-01-15T06:46:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":3,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","qty":1,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":2},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":null,"collected_by":null,"lines_version":2}]}}');
INSERT INTO public.live_events VALUES (27, 'stock.changed', NULL, '{"seq":27,"type":"stock.changed","items":[{"id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":5,"left":5,"sold_out":false},{"id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":false},{"id":"f6e46d34-4f46-4774-8266-452e38920ef3","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":4,"left":6,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (29, 'order.created', '2f8d31c2-ea81-4c94-8ca1-a0b015073492', '{"seq":29,"type":"order.created","order":{"id":"2f8d31c2-ea81-4c94-8ca1-a0b015073492","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":5,"track_token":"Sp0ZRzH6lLztZEx2jS7K2V","label":null,"status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-15T06:54:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":50,"lines":[{"day_item_id":"f6e46d34-4f46-4774-8266-452e38920ef3","qty":1,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (30, 'stock.changed', NULL, '{"seq":30,"type":"stock.changed","items":[{"id":"f6e46d34-4f46-4774-8266-452e38920ef3","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":5,"left":5,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (32, 'order.updated', '2f8d31c2-ea81-4c94-8ca1-a0b015073492', '{"seq":32,"type":"order.updated","order":{"id":"2f8d31c2-ea81-4c94-8ca1-a0b015073492","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":5,"track_token":"Sp0ZRzH6lLztZEx2jS7K2V","label":null,"status":"being_prepared","payment":"to_be_paid","total_cents":50,"version":3,"created_at":"2027-01-15T06:54:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"f6e46d34-4f46-4774-8266-452e38920ef3","qty":1,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (34, 'order.created', '0ca8a849-66e7-4006-910d-5472cf340608', '{"seq":34,"type":"order.created","order":{"id":"0ca8a849-66e7-4006-910d-5472cf340608","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":6,"track_token":"NOjwCpaeZAYS5HFkvkYSyH","label":"ਬੀਬੀ ਜੀ","status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-15T07:02:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":240,"lines":[{"day_item_id":"19019383-2cc4-49dc-aacb-9a80d3764833","qty":2,"unit_cents":120,"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c"}],"parts":[{"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (35, 'stock.changed', NULL, '{"seq":35,"type":"stock.changed","items":[{"id":"19019383-2cc4-49dc-aacb-9a80d3764833","menu_item_id":"c6b89e2d-2618-43b6-9520-f898c0a0b3a8","name":"ਖੀਰ","price_cents":120,"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c","start_qty":5,"restocked":0,"wasted":0,"sold":2,"left":3,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (18, 'stock.changed', NULL, '{"seq":18,"type":"stock.changed","items":[{"id":"78e4ac24-1f14-4368-a2cf-da91240e797a","menu_item_id":"0764bcf8-8db8-487f-9bcc-96433af99461","name":"Rice","price_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":1,"left":9,"sold_out":false},{"id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":2,"left":8,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (20, 'order.created', '974461a9-dca7-4ad9-87d1-abfc431e24eb', '{"seq":20,"type":"order.created","order":{"id":"974461a9-dca7-4ad9-87d1-abfc431e24eb","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":3,"track_token":"uRP3bKrpMbNEUg03oqnJmp","label":null,"status":"being_prepared","payment":"paid","version":1,"created_at":"2027-01-15T06:42:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":200,"lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":1,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (21, 'stock.changed', NULL, '{"seq":21,"type":"stock.changed","items":[{"id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (24, 'order.created', 'c11639d8-77b8-4177-b40c-4ed69b68da9e', '{"seq":24,"type":"order.created","order":{"id":"c11639d8-77b8-4177-b40c-4ed69b68da9e","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":4,"track_token":"GiEJtV7vPZgPpHkkO1CqUG","label":"O''Neil, \"row 2\"","status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-15T06:46:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":300,"lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":1,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"f6e46d34-4f46-4774-8266-452e38920ef3","qty":2,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (25, 'stock.changed', NULL, '{"seq":25,"type":"stock.changed","items":[{"id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":false},{"id":"f6e46d34-4f46-4774-8266-452e38920ef3","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":6,"left":4,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (28, 'order.updated', 'c11639d8-77b8-4177-b40c-4ed69b68da9e', '{"seq":28,"type":"order.updated","order":{"id":"c11639d8-77b8-4177-b40c-4ed69b68da9e","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":4,"track_token":"GiEJtV7vPZgPpHkkO1CqUG","label":"O''Neil, \"row 2\"","status":"being_prepared","payment":"paid","total_cents":630,"version":3,"created_at":"2027-01-15T06:46:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","qty":3,"unit_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","qty":1,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":2},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":null,"collected_by":null,"lines_version":2}]}}');
INSERT INTO public.live_events VALUES (31, 'order.updated', '2f8d31c2-ea81-4c94-8ca1-a0b015073492', '{"seq":31,"type":"order.updated","order":{"id":"2f8d31c2-ea81-4c94-8ca1-a0b015073492","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":5,"track_token":"Sp0ZRzH6lLztZEx2jS7K2V","label":null,"status":"picked_up","payment":"to_be_paid","total_cents":50,"version":2,"created_at":"2027-01-15T06:54:00.000Z","first_pickup_at":"2027-01-15T06:54:00.000Z","completed_at":"2027-01-15T06:54:00.000Z","lines":[{"day_item_id":"f6e46d34-4f46-4774-8266-452e38920ef3","qty":1,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":"2027-01-15T06:54:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1}]}}');
INSERT INTO public.live_events VALUES (33, 'stock.changed', NULL, '{"seq":33,"type":"stock.changed","items":[{"id":"19019383-2cc4-49dc-aacb-9a80d3764833","menu_item_id":"c6b89e2d-2618-43b6-9520-f898c0a0b3a8","name":"ਖੀਰ","price_cents":120,"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c","start_qty":5,"restocked":0,"wasted":0,"sold":0,"left":5,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (36, 'stock.changed', NULL, '{"seq":36,"type":"stock.changed","items":[{"id":"05dd0a38-7f5e-4263-9195-8a9f95a69bc5","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":200,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":6,"wasted":0,"sold":5,"left":11,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (38, 'stock.changed', NULL, '{"seq":38,"type":"stock.changed","items":[{"id":"51a7cebc-8f5e-4649-b44e-dffc9ad07cf7","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":true}]}');
INSERT INTO public.live_events VALUES (41, 'day.closed', NULL, '{"seq":41,"type":"day.closed","day":{"id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","business_date":"2027-01-15","status":"closed","opened_at":"2027-01-15T06:30:00.000Z","closed_at":"2027-01-15T07:10:00.000Z"}}');
INSERT INTO public.live_events VALUES (46, 'order.updated', 'b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', '{"seq":46,"type":"order.updated","order":{"id":"b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":1,"track_token":"2wWgOwtAPHSvFnhZJhiDVO","label":"ਹਰਪ੍ਰੀਤ","status":"partly_collected","payment":"paid","total_cents":700,"version":2,"created_at":"2027-01-16T06:10:00.000Z","first_pickup_at":"2027-01-16T06:14:00.000Z","completed_at":null,"lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":2,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"aa808e75-9c42-410b-bb9f-6e55c1754072","qty":4,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":"2027-01-16T06:14:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (37, 'stock.changed', NULL, '{"seq":37,"type":"stock.changed","items":[{"id":"f6e46d34-4f46-4774-8266-452e38920ef3","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":2,"sold":5,"left":3,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (39, 'order.created', '05778fbf-d7f1-42d1-956e-66e776366ab0', '{"seq":39,"type":"order.created","order":{"id":"05778fbf-d7f1-42d1-956e-66e776366ab0","day_id":"0e3278b3-7c42-46ce-8605-18b261dcf92c","number":7,"track_token":"B1Dc1TjbrEOeZLLRiRNbpL","label":null,"status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-15T07:10:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":300,"lines":[{"day_item_id":"78e4ac24-1f14-4368-a2cf-da91240e797a","qty":2,"unit_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (40, 'stock.changed', NULL, '{"seq":40,"type":"stock.changed","items":[{"id":"78e4ac24-1f14-4368-a2cf-da91240e797a","menu_item_id":"0764bcf8-8db8-487f-9bcc-96433af99461","name":"Rice","price_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (42, 'staff.disabled', NULL, '{"seq":42,"type":"staff.disabled","staff_id":"2ec99790-c68f-44a5-a979-aa5c0b07e785"}');
INSERT INTO public.live_events VALUES (43, 'day.opened', NULL, '{"seq":43,"type":"day.opened","day":{"id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","business_date":"2027-01-16","status":"open","opened_at":"2027-01-16T06:10:00.000Z","closed_at":null},"items":[{"id":"d16c1168-7fef-4f86-a479-587b8ab18117","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false},{"id":"cde81ae1-1558-471f-9242-39629ef8bd88","menu_item_id":"0764bcf8-8db8-487f-9bcc-96433af99461","name":"Rice","price_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false},{"id":"aa808e75-9c42-410b-bb9f-6e55c1754072","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false},{"id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":0,"left":10,"sold_out":false},{"id":"b1489a32-b852-4f46-a051-9d8080336bb0","menu_item_id":"c6b89e2d-2618-43b6-9520-f898c0a0b3a8","name":"ਖੀਰ","price_cents":120,"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c","start_qty":0,"restocked":0,"wasted":0,"sold":0,"left":0,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (44, 'order.created', 'b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', '{"seq":44,"type":"order.created","order":{"id":"b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":1,"track_token":"2wWgOwtAPHSvFnhZJhiDVO","label":"ਹਰਪ੍ਰੀਤ","status":"being_prepared","payment":"paid","version":1,"created_at":"2027-01-16T06:10:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":700,"lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":2,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"aa808e75-9c42-410b-bb9f-6e55c1754072","qty":4,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (45, 'stock.changed', NULL, '{"seq":45,"type":"stock.changed","items":[{"id":"d16c1168-7fef-4f86-a479-587b8ab18117","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":2,"left":8,"sold_out":false},{"id":"aa808e75-9c42-410b-bb9f-6e55c1754072","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":4,"left":6,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (47, 'order.updated', 'b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', '{"seq":47,"type":"order.updated","order":{"id":"b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":1,"track_token":"2wWgOwtAPHSvFnhZJhiDVO","label":"ਹਰਪ੍ਰੀਤ","status":"picked_up","payment":"paid","total_cents":700,"version":3,"created_at":"2027-01-16T06:10:00.000Z","first_pickup_at":"2027-01-16T06:14:00.000Z","completed_at":"2027-01-16T06:18:00.000Z","lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":2,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"aa808e75-9c42-410b-bb9f-6e55c1754072","qty":4,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":"2027-01-16T06:14:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":"2027-01-16T06:18:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1}]}}');
INSERT INTO public.live_events VALUES (50, 'order.updated', 'a2ff2ad6-b6aa-4453-a879-d65554bb502c', '{"seq":50,"type":"order.updated","order":{"id":"a2ff2ad6-b6aa-4453-a879-d65554bb502c","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":2,"track_token":"eeaRAQoVDMG8L80OrHKC5k","label":null,"status":"partly_collected","payment":"to_be_paid","total_cents":210,"version":2,"created_at":"2027-01-16T06:18:00.000Z","first_pickup_at":"2027-01-16T06:22:00.000Z","completed_at":null,"lines":[{"day_item_id":"cde81ae1-1558-471f-9242-39629ef8bd88","qty":1,"unit_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","qty":2,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":"2027-01-16T06:22:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1}]}}');
INSERT INTO public.live_events VALUES (53, 'order.updated', '3d660783-691f-4d7f-a7f2-285507631e48', '{"seq":53,"type":"order.updated","order":{"id":"3d660783-691f-4d7f-a7f2-285507631e48","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":3,"track_token":"mZ7Celh6ctiNxCNKsoMMii","label":null,"status":"cancelled","payment":"paid","total_cents":250,"version":2,"created_at":"2027-01-16T06:22:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":1,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (54, 'stock.changed', NULL, '{"seq":54,"type":"stock.changed","items":[{"id":"d16c1168-7fef-4f86-a479-587b8ab18117","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":2,"left":8,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (48, 'order.created', 'a2ff2ad6-b6aa-4453-a879-d65554bb502c', '{"seq":48,"type":"order.created","order":{"id":"a2ff2ad6-b6aa-4453-a879-d65554bb502c","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":2,"track_token":"eeaRAQoVDMG8L80OrHKC5k","label":null,"status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-16T06:18:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":210,"lines":[{"day_item_id":"cde81ae1-1558-471f-9242-39629ef8bd88","qty":1,"unit_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","qty":2,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (49, 'stock.changed', NULL, '{"seq":49,"type":"stock.changed","items":[{"id":"cde81ae1-1558-471f-9242-39629ef8bd88","menu_item_id":"0764bcf8-8db8-487f-9bcc-96433af99461","name":"Rice","price_cents":150,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":1,"left":9,"sold_out":false},{"id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":2,"left":8,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (51, 'order.created', '3d660783-691f-4d7f-a7f2-285507631e48', '{"seq":51,"type":"order.created","order":{"id":"3d660783-691f-4d7f-a7f2-285507631e48","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":3,"track_token":"mZ7Celh6ctiNxCNKsoMMii","label":null,"status":"being_prepared","payment":"paid","version":1,"created_at":"2027-01-16T06:22:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":250,"lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":1,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (52, 'stock.changed', NULL, '{"seq":52,"type":"stock.changed","items":[{"id":"d16c1168-7fef-4f86-a479-587b8ab18117","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (55, 'order.created', '81e92efb-0307-4c9f-b998-428a034a89d2', '{"seq":55,"type":"order.created","order":{"id":"81e92efb-0307-4c9f-b998-428a034a89d2","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":4,"track_token":"7e2icbSTcz7V46ScKk6AKJ","label":"O''Neil, \"row 2\"","status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-16T06:26:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":350,"lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":1,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"aa808e75-9c42-410b-bb9f-6e55c1754072","qty":2,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":1},{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (56, 'stock.changed', NULL, '{"seq":56,"type":"stock.changed","items":[{"id":"d16c1168-7fef-4f86-a479-587b8ab18117","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":false},{"id":"aa808e75-9c42-410b-bb9f-6e55c1754072","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":6,"left":4,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (59, 'order.updated', '81e92efb-0307-4c9f-b998-428a034a89d2', '{"seq":59,"type":"order.updated","order":{"id":"81e92efb-0307-4c9f-b998-428a034a89d2","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":4,"track_token":"7e2icbSTcz7V46ScKk6AKJ","label":"O''Neil, \"row 2\"","status":"being_prepared","payment":"paid","total_cents":780,"version":3,"created_at":"2027-01-16T06:26:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":3,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","qty":1,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":2},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":null,"collected_by":null,"lines_version":2}]}}');
INSERT INTO public.live_events VALUES (62, 'order.updated', 'd102b2e8-c616-42e1-beb0-59961cce5b00', '{"seq":62,"type":"order.updated","order":{"id":"d102b2e8-c616-42e1-beb0-59961cce5b00","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":5,"track_token":"AodtxIimh4NCMMnuhaDkWi","label":null,"status":"picked_up","payment":"to_be_paid","total_cents":50,"version":2,"created_at":"2027-01-16T06:34:00.000Z","first_pickup_at":"2027-01-16T06:34:00.000Z","completed_at":"2027-01-16T06:34:00.000Z","lines":[{"day_item_id":"aa808e75-9c42-410b-bb9f-6e55c1754072","qty":1,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":"2027-01-16T06:34:00.000Z","collected_by":"2512e0b8-fee4-4f80-8e8d-b3adacdb5c29","lines_version":1}]}}');
INSERT INTO public.live_events VALUES (64, 'stock.changed', NULL, '{"seq":64,"type":"stock.changed","items":[{"id":"e268ac03-cb1a-46d4-8e95-c0f4e8802808","menu_item_id":"db613291-beac-47cd-945b-b17aaf2d02f1","name":"ਕੜਾਹ ਪ੍ਰਸ਼ਾਦ","price_cents":0,"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c","start_qty":5,"restocked":0,"wasted":0,"sold":0,"left":5,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (67, 'stock.changed', NULL, '{"seq":67,"type":"stock.changed","items":[{"id":"d16c1168-7fef-4f86-a479-587b8ab18117","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":6,"wasted":0,"sold":5,"left":11,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (69, 'stock.changed', NULL, '{"seq":69,"type":"stock.changed","items":[{"id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":true}]}');
INSERT INTO public.live_events VALUES (57, 'order.updated', '81e92efb-0307-4c9f-b998-428a034a89d2', '{"seq":57,"type":"order.updated","order":{"id":"81e92efb-0307-4c9f-b998-428a034a89d2","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":4,"track_token":"7e2icbSTcz7V46ScKk6AKJ","label":"O''Neil, \"row 2\"","status":"being_prepared","payment":"to_be_paid","total_cents":780,"version":2,"created_at":"2027-01-16T06:26:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"d16c1168-7fef-4f86-a479-587b8ab18117","qty":3,"unit_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd"},{"day_item_id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","qty":1,"unit_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029"}],"parts":[{"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","collected_at":null,"collected_by":null,"lines_version":2},{"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","collected_at":null,"collected_by":null,"lines_version":2}]}}');
INSERT INTO public.live_events VALUES (58, 'stock.changed', NULL, '{"seq":58,"type":"stock.changed","items":[{"id":"d16c1168-7fef-4f86-a479-587b8ab18117","menu_item_id":"c1d987f5-455c-40bc-a878-bafb711695d1","name":"Dal","price_cents":250,"station_id":"01768261-26cd-49b3-ae07-2a24a3c66ccd","start_qty":10,"restocked":0,"wasted":0,"sold":5,"left":5,"sold_out":false},{"id":"e80d75ee-4b2f-4508-9dbf-bf759e12fd72","menu_item_id":"5aa6ff78-501c-42d1-9c0e-e72305c7a972","name":"Chai","price_cents":30,"station_id":"f4d9e853-104a-48fb-ac12-7ed55ea78029","start_qty":10,"restocked":0,"wasted":0,"sold":3,"left":7,"sold_out":false},{"id":"aa808e75-9c42-410b-bb9f-6e55c1754072","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":4,"left":6,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (60, 'order.created', 'd102b2e8-c616-42e1-beb0-59961cce5b00', '{"seq":60,"type":"order.created","order":{"id":"d102b2e8-c616-42e1-beb0-59961cce5b00","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":5,"track_token":"AodtxIimh4NCMMnuhaDkWi","label":null,"status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-16T06:34:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":50,"lines":[{"day_item_id":"aa808e75-9c42-410b-bb9f-6e55c1754072","qty":1,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (61, 'stock.changed', NULL, '{"seq":61,"type":"stock.changed","items":[{"id":"aa808e75-9c42-410b-bb9f-6e55c1754072","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":0,"sold":5,"left":5,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (63, 'order.updated', 'd102b2e8-c616-42e1-beb0-59961cce5b00', '{"seq":63,"type":"order.updated","order":{"id":"d102b2e8-c616-42e1-beb0-59961cce5b00","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":5,"track_token":"AodtxIimh4NCMMnuhaDkWi","label":null,"status":"being_prepared","payment":"to_be_paid","total_cents":50,"version":3,"created_at":"2027-01-16T06:34:00.000Z","first_pickup_at":null,"completed_at":null,"lines":[{"day_item_id":"aa808e75-9c42-410b-bb9f-6e55c1754072","qty":1,"unit_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce"}],"parts":[{"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (65, 'order.created', '963934ed-e182-48fa-971f-5eddea1b1f87', '{"seq":65,"type":"order.created","order":{"id":"963934ed-e182-48fa-971f-5eddea1b1f87","day_id":"c7e3ab71-302b-47db-9ca7-8c046f2c5284","number":6,"track_token":"2QdfmJZr11F7QDvyvMtNrV","label":"ਬੀਬੀ ਜੀ","status":"being_prepared","payment":"to_be_paid","version":1,"created_at":"2027-01-16T06:42:00.000Z","first_pickup_at":null,"completed_at":null,"total_cents":0,"lines":[{"day_item_id":"e268ac03-cb1a-46d4-8e95-c0f4e8802808","qty":2,"unit_cents":0,"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c"}],"parts":[{"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c","collected_at":null,"collected_by":null,"lines_version":1}]}}');
INSERT INTO public.live_events VALUES (66, 'stock.changed', NULL, '{"seq":66,"type":"stock.changed","items":[{"id":"e268ac03-cb1a-46d4-8e95-c0f4e8802808","menu_item_id":"db613291-beac-47cd-945b-b17aaf2d02f1","name":"ਕੜਾਹ ਪ੍ਰਸ਼ਾਦ","price_cents":0,"station_id":"8b62a948-ed29-4427-bc07-daa6bed8908c","start_qty":5,"restocked":0,"wasted":0,"sold":2,"left":3,"sold_out":false}]}');
INSERT INTO public.live_events VALUES (68, 'stock.changed', NULL, '{"seq":68,"type":"stock.changed","items":[{"id":"aa808e75-9c42-410b-bb9f-6e55c1754072","menu_item_id":"b5f3cc28-102f-4812-bdc1-0b043d6644c8","name":"Roti","price_cents":50,"station_id":"c216f2c0-f724-4beb-873d-1a5303489bce","start_qty":10,"restocked":0,"wasted":2,"sold":5,"left":3,"sold_out":false}]}');
INSERT INTO public.menu_items VALUES ('0764bcf8-8db8-487f-9bcc-96433af99461', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 1, 'Rice', 150, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 0);
INSERT INTO public.menu_items VALUES ('b5f3cc28-102f-4812-bdc1-0b043d6644c8', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 2, 'Roti', 50, 'c216f2c0-f724-4beb-873d-1a5303489bce', 0);
INSERT INTO public.menu_items VALUES ('5aa6ff78-501c-42d1-9c0e-e72305c7a972', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 3, 'Chai', 30, 'f4d9e853-104a-48fb-ac12-7ed55ea78029', 0);
INSERT INTO public.menu_items VALUES ('27aa0eb9-5166-4822-93f9-ee78ac306543', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 4, 'Jalebi', 80, '8b62a948-ed29-4427-bc07-daa6bed8908c', 1);
INSERT INTO public.menu_items VALUES ('c6b89e2d-2618-43b6-9520-f898c0a0b3a8', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 5, 'ਖੀਰ', 120, '8b62a948-ed29-4427-bc07-daa6bed8908c', 0);
INSERT INTO public.menu_items VALUES ('c1d987f5-455c-40bc-a878-bafb711695d1', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 0, 'Dal', 250, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 0);
INSERT INTO public.menu_items VALUES ('db613291-beac-47cd-945b-b17aaf2d02f1', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 6, 'ਕੜਾਹ ਪ੍ਰਸ਼ਾਦ', 0, '8b62a948-ed29-4427-bc07-daa6bed8908c', 0);
INSERT INTO public.order_lines VALUES ('ddf8f149-0fbf-46f2-ac51-69124c7a2c80', '77241559-f6b4-4256-a157-0ebe0798c024', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 1, 0, '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 2, 200, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('03a6d9ca-e381-4ad3-81dc-3c176645a19d', '77241559-f6b4-4256-a157-0ebe0798c024', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 1, 1, 'f6e46d34-4f46-4774-8266-452e38920ef3', 4, 50, 'c216f2c0-f724-4beb-873d-1a5303489bce');
INSERT INTO public.order_lines VALUES ('df2377f4-293c-4326-abd8-944549c8d7cd', '599e167b-1ec9-4339-8422-ad6fd3ce493f', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 2, 0, '78e4ac24-1f14-4368-a2cf-da91240e797a', 1, 150, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('4ab1d7f3-b171-4521-983b-935f5b9bd689', '599e167b-1ec9-4339-8422-ad6fd3ce493f', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 2, 1, '51a7cebc-8f5e-4649-b44e-dffc9ad07cf7', 2, 30, 'f4d9e853-104a-48fb-ac12-7ed55ea78029');
INSERT INTO public.order_lines VALUES ('bed3fd43-9f1e-47a3-b1bf-195ba4cd2fd1', '974461a9-dca7-4ad9-87d1-abfc431e24eb', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 3, 0, '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 1, 200, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('107db427-042c-488e-b97e-98c264046e8b', 'c11639d8-77b8-4177-b40c-4ed69b68da9e', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 4, 0, '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 3, 200, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('ce16e50e-f54f-48fd-8fc3-3e8576f3c9bd', 'c11639d8-77b8-4177-b40c-4ed69b68da9e', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 4, 1, '51a7cebc-8f5e-4649-b44e-dffc9ad07cf7', 1, 30, 'f4d9e853-104a-48fb-ac12-7ed55ea78029');
INSERT INTO public.order_lines VALUES ('f3aa87a6-14a5-48dd-8936-639e743fe168', '2f8d31c2-ea81-4c94-8ca1-a0b015073492', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 5, 0, 'f6e46d34-4f46-4774-8266-452e38920ef3', 1, 50, 'c216f2c0-f724-4beb-873d-1a5303489bce');
INSERT INTO public.order_lines VALUES ('4fef05d8-7b18-41e8-933c-adbb7114035d', '0ca8a849-66e7-4006-910d-5472cf340608', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 6, 0, '19019383-2cc4-49dc-aacb-9a80d3764833', 2, 120, '8b62a948-ed29-4427-bc07-daa6bed8908c');
INSERT INTO public.order_lines VALUES ('4aa6e64b-50b0-4a4f-8b36-18c4d49f18e0', '05778fbf-d7f1-42d1-956e-66e776366ab0', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 7, 0, '78e4ac24-1f14-4368-a2cf-da91240e797a', 2, 150, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('42190c56-dd15-4231-974f-488bb6061e4c', 'b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 1, 0, 'd16c1168-7fef-4f86-a479-587b8ab18117', 2, 250, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('cd585d82-34d7-4aa7-8bca-a9522ede6bc0', 'b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 1, 1, 'aa808e75-9c42-410b-bb9f-6e55c1754072', 4, 50, 'c216f2c0-f724-4beb-873d-1a5303489bce');
INSERT INTO public.order_lines VALUES ('e1de82b5-0bda-4d64-aea7-6c284524c0f8', 'a2ff2ad6-b6aa-4453-a879-d65554bb502c', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 2, 0, 'cde81ae1-1558-471f-9242-39629ef8bd88', 1, 150, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('b86962ca-facf-4cfb-808b-cf8cf2585a73', 'a2ff2ad6-b6aa-4453-a879-d65554bb502c', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 2, 1, 'e80d75ee-4b2f-4508-9dbf-bf759e12fd72', 2, 30, 'f4d9e853-104a-48fb-ac12-7ed55ea78029');
INSERT INTO public.order_lines VALUES ('a46297e8-4aa8-4ea2-b12f-a952cfbacfca', '3d660783-691f-4d7f-a7f2-285507631e48', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 3, 0, 'd16c1168-7fef-4f86-a479-587b8ab18117', 1, 250, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('d478d1a5-ce9e-4001-a585-6d244798e33a', '81e92efb-0307-4c9f-b998-428a034a89d2', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 4, 0, 'd16c1168-7fef-4f86-a479-587b8ab18117', 3, 250, '01768261-26cd-49b3-ae07-2a24a3c66ccd');
INSERT INTO public.order_lines VALUES ('ccee8b15-c4d6-4a2e-97e9-46fcfd612ecb', '81e92efb-0307-4c9f-b998-428a034a89d2', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 4, 1, 'e80d75ee-4b2f-4508-9dbf-bf759e12fd72', 1, 30, 'f4d9e853-104a-48fb-ac12-7ed55ea78029');
INSERT INTO public.order_lines VALUES ('a1a5cb60-94c6-4575-a719-ca20a63e80d6', 'd102b2e8-c616-42e1-beb0-59961cce5b00', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 5, 0, 'aa808e75-9c42-410b-bb9f-6e55c1754072', 1, 50, 'c216f2c0-f724-4beb-873d-1a5303489bce');
INSERT INTO public.order_lines VALUES ('dfed5d7d-793d-4ffe-9fea-8160840530ab', '963934ed-e182-48fa-971f-5eddea1b1f87', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 6, 0, 'e268ac03-cb1a-46d4-8e95-c0f4e8802808', 2, 0, '8b62a948-ed29-4427-bc07-daa6bed8908c');
INSERT INTO public.order_parts VALUES ('cc33abd3-e056-403f-8e75-e68876ded317', '77241559-f6b4-4256-a157-0ebe0798c024', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 1, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 1799994840000, '2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', 1);
INSERT INTO public.order_parts VALUES ('f2fde1cb-5b85-4ad6-aa0a-6a6e2afc63b1', '77241559-f6b4-4256-a157-0ebe0798c024', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 1, 1, 'c216f2c0-f724-4beb-873d-1a5303489bce', 1799995080000, '2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', 1);
INSERT INTO public.order_parts VALUES ('586b67ed-95f2-42b1-aa19-b140bf62938f', '599e167b-1ec9-4339-8422-ad6fd3ce493f', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 2, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('3772a6ca-76b5-49fc-a6bf-a20cfef4b6f1', '599e167b-1ec9-4339-8422-ad6fd3ce493f', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 2, 1, 'f4d9e853-104a-48fb-ac12-7ed55ea78029', 1799995320000, '2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', 1);
INSERT INTO public.order_parts VALUES ('066bfc33-bb5d-41f6-84a1-adc4583bc5c2', '974461a9-dca7-4ad9-87d1-abfc431e24eb', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 3, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('59efecc5-6cef-4b44-a0d2-1fb51ae5bbc8', 'c11639d8-77b8-4177-b40c-4ed69b68da9e', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 4, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', NULL, NULL, 2);
INSERT INTO public.order_parts VALUES ('bcc2b844-3cc0-4839-8fc6-5b09a0737d88', 'c11639d8-77b8-4177-b40c-4ed69b68da9e', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 4, 1, 'f4d9e853-104a-48fb-ac12-7ed55ea78029', NULL, NULL, 2);
INSERT INTO public.order_parts VALUES ('c5c071b8-a944-4522-b105-c310dfb94016', '2f8d31c2-ea81-4c94-8ca1-a0b015073492', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 5, 0, 'c216f2c0-f724-4beb-873d-1a5303489bce', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('aa5dae61-3fc2-4d95-bbda-b27fed82354c', '0ca8a849-66e7-4006-910d-5472cf340608', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 6, 0, '8b62a948-ed29-4427-bc07-daa6bed8908c', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('ea7e5b6b-3f2e-491a-83d5-3585fd7ba240', '05778fbf-d7f1-42d1-956e-66e776366ab0', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 7, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('ec8504b9-ad6c-4b2e-b44d-ac7a94167c2f', 'b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 1, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', 1800080040000, '2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', 1);
INSERT INTO public.order_parts VALUES ('6c97f18a-9fc8-4fa7-8b6b-e7366b468987', 'b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 1, 1, 'c216f2c0-f724-4beb-873d-1a5303489bce', 1800080280000, '2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', 1);
INSERT INTO public.order_parts VALUES ('f608bbb6-a119-4594-a393-acde93b735ec', 'a2ff2ad6-b6aa-4453-a879-d65554bb502c', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 2, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('8a34dbc9-a60d-4a8f-8be8-95c12bbd9cdf', 'a2ff2ad6-b6aa-4453-a879-d65554bb502c', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 2, 1, 'f4d9e853-104a-48fb-ac12-7ed55ea78029', 1800080520000, '2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', 1);
INSERT INTO public.order_parts VALUES ('ccf72d66-f171-4dff-8f71-f94b63d3c9b1', '3d660783-691f-4d7f-a7f2-285507631e48', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 3, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('c516a5f5-14bc-4620-86b4-887b37d13b8d', '81e92efb-0307-4c9f-b998-428a034a89d2', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 4, 0, '01768261-26cd-49b3-ae07-2a24a3c66ccd', NULL, NULL, 2);
INSERT INTO public.order_parts VALUES ('34ed3475-a6e7-4c59-a47f-596214630ac1', '81e92efb-0307-4c9f-b998-428a034a89d2', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 4, 1, 'f4d9e853-104a-48fb-ac12-7ed55ea78029', NULL, NULL, 2);
INSERT INTO public.order_parts VALUES ('5ce29476-0b03-452c-a1ae-68b01747a362', 'd102b2e8-c616-42e1-beb0-59961cce5b00', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 5, 0, 'c216f2c0-f724-4beb-873d-1a5303489bce', NULL, NULL, 1);
INSERT INTO public.order_parts VALUES ('8fd7517d-9973-4850-9ab5-946d9221dc46', '963934ed-e182-48fa-971f-5eddea1b1f87', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 6, 0, '8b62a948-ed29-4427-bc07-daa6bed8908c', NULL, NULL, 1);
INSERT INTO public.orders VALUES ('77241559-f6b4-4256-a157-0ebe0798c024', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 1, 'XsZlmb8aj5HYNQF0FkecTc', 'ਹਰਪ੍ਰੀਤ', 'picked_up', 'paid', 600, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799994600000, 1799994840000, 1799995080000, 3, 'xyYXNwb1INq7wCQoQckaewd6efzdStahVvmSS3blXfk');
INSERT INTO public.orders VALUES ('599e167b-1ec9-4339-8422-ad6fd3ce493f', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 2, 'aAJj1LrpmbOvwXYZcQIB81', NULL, 'partly_collected', 'to_be_paid', 210, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995080000, 1799995320000, NULL, 2, 'YEFia7v48nWIhlOZD3aUVLE2nHlD9qKFjJ6FNEgg67A');
INSERT INTO public.orders VALUES ('974461a9-dca7-4ad9-87d1-abfc431e24eb', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 3, 'uRP3bKrpMbNEUg03oqnJmp', NULL, 'cancelled', 'paid', 200, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995320000, NULL, NULL, 2, 'M6pZXTMFmpEKJwSCto7CDmesHQ5TKLsyG0PIQzGDOY4');
INSERT INTO public.orders VALUES ('d102b2e8-c616-42e1-beb0-59961cce5b00', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 5, 'AodtxIimh4NCMMnuhaDkWi', NULL, 'being_prepared', 'to_be_paid', 50, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800081240000, NULL, NULL, 3, 'KnBLxhXkt7t6fAm2MSMGzfKPE3GAL2-IINmWKa1hA5U');
INSERT INTO public.orders VALUES ('c11639d8-77b8-4177-b40c-4ed69b68da9e', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 4, 'GiEJtV7vPZgPpHkkO1CqUG', 'O''Neil, "row 2"', 'being_prepared', 'paid', 630, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995560000, NULL, NULL, 3, '-zMGWwU7zvXA4vy7jvRFtf_g9B0uNXIiofUtf8UEZFM');
INSERT INTO public.orders VALUES ('963934ed-e182-48fa-971f-5eddea1b1f87', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 6, '2QdfmJZr11F7QDvyvMtNrV', 'ਬੀਬੀ ਜੀ', 'being_prepared', 'to_be_paid', 0, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800081720000, NULL, NULL, 1, 'ErATeA4EYNU0ttzK2nJbirvz1J9P3YD-IrPBMMVXZ9U');
INSERT INTO public.orders VALUES ('2f8d31c2-ea81-4c94-8ca1-a0b015073492', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 5, 'Sp0ZRzH6lLztZEx2jS7K2V', NULL, 'being_prepared', 'to_be_paid', 50, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799996040000, NULL, NULL, 3, 'kuDTyh9_K0iEme5usa3DyTm76qqF1yASdpos8IP2RsU');
INSERT INTO public.orders VALUES ('0ca8a849-66e7-4006-910d-5472cf340608', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 6, 'NOjwCpaeZAYS5HFkvkYSyH', 'ਬੀਬੀ ਜੀ', 'being_prepared', 'to_be_paid', 240, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799996520000, NULL, NULL, 1, '3FmJK03vDquxn16g-yfQE8fXlNgyw9uZn9RnygEuSrc');
INSERT INTO public.orders VALUES ('05778fbf-d7f1-42d1-956e-66e776366ab0', '0e3278b3-7c42-46ce-8605-18b261dcf92c', 7, 'B1Dc1TjbrEOeZLLRiRNbpL', NULL, 'being_prepared', 'to_be_paid', 300, '2ec99790-c68f-44a5-a979-aa5c0b07e785', 1799997000000, NULL, NULL, 1, 'l_Wv5XjBsgeLHro85MmKRliIbz5xDvQpGxC9lyk6uoU');
INSERT INTO public.orders VALUES ('b7e7bdd0-2b10-4cdd-b17a-adb8620d3dbd', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 1, '2wWgOwtAPHSvFnhZJhiDVO', 'ਹਰਪ੍ਰੀਤ', 'picked_up', 'paid', 700, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800079800000, 1800080040000, 1800080280000, 3, 'K5qzGbHywKR7MPvyEDJ0c13w2nS-52HmJ58c8sdT520');
INSERT INTO public.orders VALUES ('a2ff2ad6-b6aa-4453-a879-d65554bb502c', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 2, 'eeaRAQoVDMG8L80OrHKC5k', NULL, 'partly_collected', 'to_be_paid', 210, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080280000, 1800080520000, NULL, 2, 'h2x-GxwiespPKQUl94QpPXkWlnFWHItPsVQ7fBQSnl4');
INSERT INTO public.orders VALUES ('3d660783-691f-4d7f-a7f2-285507631e48', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 3, 'mZ7Celh6ctiNxCNKsoMMii', NULL, 'cancelled', 'paid', 250, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080520000, NULL, NULL, 2, '3X0WMd4hNQ1iLZHdG7bol37k7a9SWbD8imlibN9ihXc');
INSERT INTO public.orders VALUES ('81e92efb-0307-4c9f-b998-428a034a89d2', 'c7e3ab71-302b-47db-9ca7-8c046f2c5284', 4, '7e2icbSTcz7V46ScKk6AKJ', 'O''Neil, "row 2"', 'being_prepared', 'paid', 780, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080760000, NULL, NULL, 3, '9Nd2Wni3xOHWVKiawts1Cs3S2qvY74aNiwMIFux5Ado');
INSERT INTO public.sessions VALUES ('c00412d8-2f31-4f80-8152-2c20da5aa8db', '03294c27-9f25-43c3-9ff7-5909e89c0290', 'WBVu2fkvTkGN-K5LaGIKsRK_qSUimvI9kC1ScWMBgJo', '1-J_9OX8FM_37d5rZVMkRXGdtm3WN6X16Z98hi7o5rY', '', 1799994600000, 0, NULL);
INSERT INTO public.sessions VALUES ('12180114-03c6-4261-91f6-4abd4d6816a3', '2a9b368e-6091-4b67-aa39-85c861da64d6', 'OW7YbXdGMdb0cOKttnPWkQ-i1RNyaK4aoTlo9VqEofU', '7h6vVnjKw-lfWFGMW6GJFfeB25Jxv2Z4e3BJycAtr8w', '', 1799994600000, 0, NULL);
INSERT INTO public.sessions VALUES ('caec34d0-d433-48dd-b853-2c04e03267c2', '13dcc03b-88af-4902-a58a-55f10b0502a9', '6AT4XNQodlMCIUdpb9-F_FmgQjbvnceFQrEb5BR8Naw', 'RUK5m7fVP-asyCXVC030nRNJ8g8wVjmJJ466kRw0sBw', '', 1799994600000, 0, NULL);
INSERT INTO public.sessions VALUES ('e866a1f1-a56d-454c-ac4b-8ff2f0e4546e', '2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', '737E_qVRLBznt45lA4P9YhA2QVS0vEn1dMr_YNEetHE', 'oLv09EL-ZKjzOfcKD7qlrtJh9fSoYLD4A_Ur4TSzQGQ', '', 1799994600000, 0, NULL);
INSERT INTO public.sessions VALUES ('c613e313-d101-4125-a50a-b6e6e4524688', '250951b5-e6d4-4628-b0a9-a93e42852272', 'ffdk5vRurZmuvfudm19BaRyN0CQkrzv4MeAT_2naBUk', 'EtXdDkUDLnBYElqnrzoEmb9waBQvyrmyWewN7u2hxWU', '', 1799994600000, 0, NULL);
INSERT INTO public.sessions VALUES ('3985d41b-1885-4650-a7d3-60de64a58e30', 'a74f2aba-5d59-4370-abc6-8f3a152b85b9', 'f8AgRy4MVn0pvQDnhOmHUVcSV9movxb2xWohdp7-XOc', 'Vht4TfLqD7GdSNbPamu3mUclsNoISq9oRhWis5rwdEA', '', 1799994600000, 0, NULL);
INSERT INTO public.sessions VALUES ('1f31fb2f-71a8-4d5f-b081-6113d1b79caf', '2ec99790-c68f-44a5-a979-aa5c0b07e785', 'AYyAdG1l_bSiK-g-N95ok0IRc2CPUyEJldwbEHffH9g', 'LKKokq6fIGaqWjc51kGlQTi41ApdwUZPoRqoRDbKKfU', '', 1799994600000, 1, 42);
INSERT INTO public.staff VALUES ('03294c27-9f25-43c3-9ff7-5909e89c0290', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 0, 'Asha', 'asha', 'admin', '$argon2id$v=19$m=7168,t=5,p=1$xQ37x1CuYmAIvjk6SKVBSg$qfMfU987ef98POeGkw1ymROwDIiAPIgGki9xoYIvTFg', 1, 0, NULL, 1799994600000);
INSERT INTO public.staff VALUES ('2a9b368e-6091-4b67-aa39-85c861da64d6', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 1, 'Gurpreet', 'gurpreet', 'counter', '$argon2id$v=19$m=7168,t=5,p=1$kIo28GTlbcKQaw9EuVi29w$KfLXiSpR5L3YPEgwgTZaBCRpy1Rez9pHlBBFBgWa/E4', 1, 0, NULL, 1799994600000);
INSERT INTO public.staff VALUES ('13dcc03b-88af-4902-a58a-55f10b0502a9', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 2, 'Simran', 'simran', 'station', '$argon2id$v=19$m=7168,t=5,p=1$+vSZ/0ktZcMYNtaJJxS/LA$Zt2wbiv3rSKL79uMR/eyA3t/y1rVoh7pw+y/MAeMtYc', 1, 0, NULL, 1799994600000);
INSERT INTO public.staff VALUES ('2512e0b8-fee4-4f80-8e8d-b3adacdb5c29', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 3, 'Priya', 'priya', 'pickup', '$argon2id$v=19$m=7168,t=5,p=1$AAsp8/1cOCUyxJowmuX0Vw$m/vwZuTfCISTY89B2DrQoYWaW6pGjEYIw9+h9Xj8Mi8', 1, 0, NULL, 1799994600000);
INSERT INTO public.staff VALUES ('250951b5-e6d4-4628-b0a9-a93e42852272', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 4, 'ਜਸਪ੍ਰੀਤ ਕੌਰ', 'ਜਸਪ੍ਰੀਤ ਕੌਰ', 'counter', '$argon2id$v=19$m=7168,t=5,p=1$Ig4jMRtZFAa8M/9fLksdlQ$1bGXSCh5Ul4J0KAq6Js90hNsgFJDHsIyueHLSGT0HPs', 1, 0, NULL, 1799994600000);
INSERT INTO public.staff VALUES ('2ec99790-c68f-44a5-a979-aa5c0b07e785', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 5, 'Manjit', 'manjit', 'counter', '$argon2id$v=19$m=7168,t=5,p=1$91Cy9tV8l5L1pCHREwmpRw$muW1Rck/Jzca6UlT0TQUfNsGMIjAvz4a7NTvN/3k/7I', 0, 0, NULL, 1799994600000);
INSERT INTO public.staff VALUES ('a74f2aba-5d59-4370-abc6-8f3a152b85b9', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 6, 'Ravi', 'ravi', 'pickup', '$argon2id$v=19$m=7168,t=5,p=1$UgUG/1Ln4gLl38Yx627FDQ$KXmBh+SFovMQxbpuEUba3JyI3c8icL9bV4KSZWjm2FA', 1, 5, 1800082500000, 1799994600000);
INSERT INTO public.stations VALUES ('01768261-26cd-49b3-ae07-2a24a3c66ccd', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 0, 'Curry', 0, 0);
INSERT INTO public.stations VALUES ('c216f2c0-f724-4beb-873d-1a5303489bce', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 1, 'Tandoor', 1, 0);
INSERT INTO public.stations VALUES ('f4d9e853-104a-48fb-ac12-7ed55ea78029', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 2, 'Drinks', 2, 0);
INSERT INTO public.stations VALUES ('8b62a948-ed29-4427-bc07-daa6bed8908c', 'd2f7e07a-a8d8-4ecf-adb1-64b9be1c96c5', 3, 'ਮਿੱਠਾ', 3, 0);
INSERT INTO public.stock_events VALUES ('c54d966a-65f6-4568-a729-7460dfbe90b6', '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799994600000);
INSERT INTO public.stock_events VALUES ('4d4e8a30-8937-4ac9-9c9f-75d630e83232', '78e4ac24-1f14-4368-a2cf-da91240e797a', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799994600000);
INSERT INTO public.stock_events VALUES ('ed3fa33d-abc4-4ae2-b043-ae9464e65acc', 'f6e46d34-4f46-4774-8266-452e38920ef3', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799994600000);
INSERT INTO public.stock_events VALUES ('572afc41-fa50-4dba-9c02-155e38d2056f', '51a7cebc-8f5e-4649-b44e-dffc9ad07cf7', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799994600000);
INSERT INTO public.stock_events VALUES ('782fc7a1-862f-429c-a473-ffcc97bc7ae0', '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799994600000);
INSERT INTO public.stock_events VALUES ('2cf96e23-6660-48cb-9701-05528602bdb2', 'f6e46d34-4f46-4774-8266-452e38920ef3', 'sale', 4, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799994600000);
INSERT INTO public.stock_events VALUES ('d44ca56b-8a8f-4513-82fa-fba5780863c4', '78e4ac24-1f14-4368-a2cf-da91240e797a', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995080000);
INSERT INTO public.stock_events VALUES ('0ce6861f-573c-40e1-a923-0ce7fcdf439d', '51a7cebc-8f5e-4649-b44e-dffc9ad07cf7', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995080000);
INSERT INTO public.stock_events VALUES ('6f11852b-f132-49b4-bf38-0988d9ecb9fe', '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995320000);
INSERT INTO public.stock_events VALUES ('c82c0c75-6068-4b96-99f1-67b448bd9156', '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 'return', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995560000);
INSERT INTO public.stock_events VALUES ('5fc20a71-8057-47d3-90ec-5e517225559b', '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995560000);
INSERT INTO public.stock_events VALUES ('954a9f32-03ba-478a-b1dd-b9917898be90', 'f6e46d34-4f46-4774-8266-452e38920ef3', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995560000);
INSERT INTO public.stock_events VALUES ('ae5ec5b9-6fda-4a5b-83ad-6792ac48a1dc', '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995800000);
INSERT INTO public.stock_events VALUES ('22c56b0f-832a-4985-aeb3-fbde4d6534e3', '51a7cebc-8f5e-4649-b44e-dffc9ad07cf7', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995800000);
INSERT INTO public.stock_events VALUES ('43ddfc4a-1c41-4ce9-b6f6-08451b2391d2', 'f6e46d34-4f46-4774-8266-452e38920ef3', 'return', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799995800000);
INSERT INTO public.stock_events VALUES ('8c03847d-49d7-4743-9c62-c5111beb39ef', 'f6e46d34-4f46-4774-8266-452e38920ef3', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1799996040000);
INSERT INTO public.stock_events VALUES ('3f12867f-cd8e-4769-a3f2-fbfee7406f6f', '19019383-2cc4-49dc-aacb-9a80d3764833', 'start', 5, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799996280000);
INSERT INTO public.stock_events VALUES ('7e6bd3c7-36f3-4014-8e96-e17559dd9cc0', '19019383-2cc4-49dc-aacb-9a80d3764833', 'sale', 2, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799996520000);
INSERT INTO public.stock_events VALUES ('e760221b-e481-426f-a96c-014f37647a8a', '05dd0a38-7f5e-4263-9195-8a9f95a69bc5', 'restock', 6, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799996760000);
INSERT INTO public.stock_events VALUES ('70e6102e-7347-4c3d-bf01-73762e70248d', 'f6e46d34-4f46-4774-8266-452e38920ef3', 'waste', 2, 'ਸੜ ਗਈ', '03294c27-9f25-43c3-9ff7-5909e89c0290', 1799997000000);
INSERT INTO public.stock_events VALUES ('a28137e1-ad97-4db4-8195-599b848aa12b', '78e4ac24-1f14-4368-a2cf-da91240e797a', 'sale', 2, NULL, '2ec99790-c68f-44a5-a979-aa5c0b07e785', 1799997000000);
INSERT INTO public.stock_events VALUES ('4aaef1aa-9dc6-40b0-ac1d-875d45e9ade2', 'd16c1168-7fef-4f86-a479-587b8ab18117', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800079800000);
INSERT INTO public.stock_events VALUES ('ff210b49-1112-46aa-8f92-45f346d0b5ea', 'cde81ae1-1558-471f-9242-39629ef8bd88', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800079800000);
INSERT INTO public.stock_events VALUES ('ec8372a3-93c4-4ce4-8635-9203459eb4da', 'aa808e75-9c42-410b-bb9f-6e55c1754072', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800079800000);
INSERT INTO public.stock_events VALUES ('020b6204-a1c2-4cfb-96be-1c0037455d13', 'e80d75ee-4b2f-4508-9dbf-bf759e12fd72', 'start', 10, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800079800000);
INSERT INTO public.stock_events VALUES ('e9cdc2e6-a21e-40df-958e-6d124d6c57a1', 'b1489a32-b852-4f46-a051-9d8080336bb0', 'start', 0, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800079800000);
INSERT INTO public.stock_events VALUES ('9903278e-c0ba-4909-ba8f-5569f3f1bd24', 'd16c1168-7fef-4f86-a479-587b8ab18117', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800079800000);
INSERT INTO public.stock_events VALUES ('ca64debc-4210-4f47-bfd5-5879752a7702', 'aa808e75-9c42-410b-bb9f-6e55c1754072', 'sale', 4, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800079800000);
INSERT INTO public.stock_events VALUES ('2bf0135b-24d2-4e84-aa56-2557d5c6f0af', 'cde81ae1-1558-471f-9242-39629ef8bd88', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080280000);
INSERT INTO public.stock_events VALUES ('2c590daa-1c3f-4d38-9bbe-aabcba674ebb', 'e80d75ee-4b2f-4508-9dbf-bf759e12fd72', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080280000);
INSERT INTO public.stock_events VALUES ('f4d92f43-0af1-4474-a264-c41e1e991b4d', 'd16c1168-7fef-4f86-a479-587b8ab18117', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080520000);
INSERT INTO public.stock_events VALUES ('93747fea-b479-4f53-bd51-a98de4e37204', 'd16c1168-7fef-4f86-a479-587b8ab18117', 'return', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080760000);
INSERT INTO public.stock_events VALUES ('a517f1b4-f378-4612-b6ce-fd571ea950ac', 'd16c1168-7fef-4f86-a479-587b8ab18117', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080760000);
INSERT INTO public.stock_events VALUES ('37eb0ba7-a4a9-4277-b47f-d00b7c07b412', 'aa808e75-9c42-410b-bb9f-6e55c1754072', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800080760000);
INSERT INTO public.stock_events VALUES ('bed847b8-0b5d-4de2-a147-fa49c296ab40', 'd16c1168-7fef-4f86-a479-587b8ab18117', 'sale', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800081000000);
INSERT INTO public.stock_events VALUES ('b5aff059-a08f-47af-9134-4d4369f6b624', 'e80d75ee-4b2f-4508-9dbf-bf759e12fd72', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800081000000);
INSERT INTO public.stock_events VALUES ('fa2a43f4-2b10-4a5e-83bc-2471ba91db88', 'aa808e75-9c42-410b-bb9f-6e55c1754072', 'return', 2, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800081000000);
INSERT INTO public.stock_events VALUES ('f6f24fe6-1ac2-4083-9437-c4ed808faea2', 'aa808e75-9c42-410b-bb9f-6e55c1754072', 'sale', 1, NULL, '2a9b368e-6091-4b67-aa39-85c861da64d6', 1800081240000);
INSERT INTO public.stock_events VALUES ('2b2df560-8dd9-4480-a521-8a822c511a88', 'e268ac03-cb1a-46d4-8e95-c0f4e8802808', 'start', 5, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800081480000);
INSERT INTO public.stock_events VALUES ('8aab4b8e-2f59-43a4-b78d-d2ef05cab596', 'e268ac03-cb1a-46d4-8e95-c0f4e8802808', 'sale', 2, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800081720000);
INSERT INTO public.stock_events VALUES ('ef04a373-055f-4961-87c7-0bc2871ccbc2', 'd16c1168-7fef-4f86-a479-587b8ab18117', 'restock', 6, NULL, '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800081960000);
INSERT INTO public.stock_events VALUES ('37a00482-f6c9-415d-9e92-f247ebebf8a5', 'aa808e75-9c42-410b-bb9f-6e55c1754072', 'waste', 2, 'ਸੜ ਗਈ', '03294c27-9f25-43c3-9ff7-5909e89c0290', 1800082200000);
INSERT INTO public.stranger_guesses VALUES ('a74f2aba-5d59-4370-abc6-8f3a152b85b9', 1800082200000);
INSERT INTO public.stranger_guesses VALUES ('a74f2aba-5d59-4370-abc6-8f3a152b85b9', 1800082200000);
INSERT INTO public.stranger_guesses VALUES ('a74f2aba-5d59-4370-abc6-8f3a152b85b9', 1800082200000);
INSERT INTO public.stranger_guesses VALUES ('a74f2aba-5d59-4370-abc6-8f3a152b85b9', 1800082200000);
INSERT INTO public.stranger_guesses VALUES ('a74f2aba-5d59-4370-abc6-8f3a152b85b9', 1800082200000);
ALTER TABLE ONLY public.day_items
    ADD CONSTRAINT day_items_day_id_menu_item_id_key UNIQUE (day_id, menu_item_id);
ALTER TABLE ONLY public.day_items
    ADD CONSTRAINT day_items_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.days
    ADD CONSTRAINT days_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kitchen_lock
    ADD CONSTRAINT kitchen_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kitchens
    ADD CONSTRAINT kitchens_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.live_events
    ADD CONSTRAINT live_events_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_pkey PRIMARY KEY (day_id, order_number, "position");
ALTER TABLE ONLY public.order_parts
    ADD CONSTRAINT order_parts_pkey PRIMARY KEY (day_id, order_number, "position");
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_day_id_number_key UNIQUE (day_id, number);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_track_token_key UNIQUE (track_token);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_device_key_hash_key UNIQUE (device_key_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.stations
    ADD CONSTRAINT stations_pkey PRIMARY KEY (id);
CREATE UNIQUE INDEX days_one_open ON public.days USING btree (kitchen_id) WHERE (status = 'open'::text);
CREATE INDEX sessions_revoked_seq ON public.sessions USING btree (revoked_seq);
CREATE UNIQUE INDEX staff_active_name ON public.staff USING btree (name_key) WHERE (active = 1);
CREATE UNIQUE INDEX stock_events_by_hand ON public.stock_events USING btree (id) WHERE (kind = ANY (ARRAY['restock'::text, 'waste'::text]));
ALTER TABLE ONLY public.day_items
    ADD CONSTRAINT day_items_day_id_fkey FOREIGN KEY (day_id) REFERENCES public.days(id);
ALTER TABLE ONLY public.day_items
    ADD CONSTRAINT day_items_menu_item_id_fkey FOREIGN KEY (menu_item_id) REFERENCES public.menu_items(id);
ALTER TABLE ONLY public.day_items
    ADD CONSTRAINT day_items_station_id_fkey FOREIGN KEY (station_id) REFERENCES public.stations(id);
ALTER TABLE ONLY public.days
    ADD CONSTRAINT days_kitchen_id_fkey FOREIGN KEY (kitchen_id) REFERENCES public.kitchens(id);
ALTER TABLE ONLY public.days
    ADD CONSTRAINT days_opened_by_fkey FOREIGN KEY (opened_by) REFERENCES public.staff(id);
ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_kitchen_id_fkey FOREIGN KEY (kitchen_id) REFERENCES public.kitchens(id);
ALTER TABLE ONLY public.menu_items
    ADD CONSTRAINT menu_items_station_id_fkey FOREIGN KEY (station_id) REFERENCES public.stations(id);
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_day_item_id_fkey FOREIGN KEY (day_item_id) REFERENCES public.day_items(id);
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.order_lines
    ADD CONSTRAINT order_lines_station_id_fkey FOREIGN KEY (station_id) REFERENCES public.stations(id);
ALTER TABLE ONLY public.order_parts
    ADD CONSTRAINT order_parts_collected_by_fkey FOREIGN KEY (collected_by) REFERENCES public.staff(id);
ALTER TABLE ONLY public.order_parts
    ADD CONSTRAINT order_parts_order_id_fkey FOREIGN KEY (order_id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.order_parts
    ADD CONSTRAINT order_parts_station_id_fkey FOREIGN KEY (station_id) REFERENCES public.stations(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_created_by_fkey FOREIGN KEY (created_by) REFERENCES public.staff(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_day_id_fkey FOREIGN KEY (day_id) REFERENCES public.days(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.staff(id);
ALTER TABLE ONLY public.staff
    ADD CONSTRAINT staff_kitchen_id_fkey FOREIGN KEY (kitchen_id) REFERENCES public.kitchens(id);
ALTER TABLE ONLY public.stations
    ADD CONSTRAINT stations_kitchen_id_fkey FOREIGN KEY (kitchen_id) REFERENCES public.kitchens(id);
ALTER TABLE ONLY public.stock_events
    ADD CONSTRAINT stock_events_day_item_id_fkey FOREIGN KEY (day_item_id) REFERENCES public.day_items(id);
ALTER TABLE ONLY public.stock_events
    ADD CONSTRAINT stock_events_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.staff(id);
ALTER TABLE ONLY public.stranger_guesses
    ADD CONSTRAINT stranger_guesses_staff_id_fkey FOREIGN KEY (staff_id) REFERENCES public.staff(id);
