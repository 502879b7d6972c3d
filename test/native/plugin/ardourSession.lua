-- Drives headless Ardour: records a Side ramp through the plugin, then saves and reloads the project.
-- Arguments: the project directory, and the plugin format (LV2 or VST3). Results are printed as
-- name=value lines.
local project_directory, format = arg[1], arg[2]
local SAMPLE_RATE = 48000

local function select_dummy_backend()
  local backend = AudioEngine:set_backend("None (Dummy)", "", "")
  backend:set_device_name("Sine Wave")
end

-- Returns the plugin's parameter indices by name.
local function find_parameters(insert)
  local plugin = insert:plugin(0)
  local indices = {}
  local control_index = 0
  for port = 0, plugin:parameter_count() - 1 do
    if plugin:parameter_is_control(port) then
      indices[plugin:parameter_label(port)] = control_index
      control_index = control_index + 1
    end
  end
  return indices
end

local function set_parameters(insert, values)
  local indices = find_parameters(insert)
  for name, value in pairs(values) do
    assert(ARDOUR.LuaAPI.set_plugin_insert_param(insert, indices[name], value), name)
  end
  sleep(0.3)
end

select_dummy_backend()
create_session(project_directory, "project", SAMPLE_RATE)
local order = ARDOUR.PresentationInfo.max_order
local bus = Session:new_audio_route(2, 2, nil, 1, "source", ARDOUR.PresentationInfo.Flag.AudioBus, order):front()
local track = Session:new_audio_track(2, 2, nil, 1, "recording", order, ARDOUR.TrackMode.Normal, false):front()
sleep(0.3)
for channel = 0, 1 do
  bus:input():audio(channel):connect("system:capture_" .. (channel + 1))
  track:input():audio(channel):disconnect_all()
  track:input():audio(channel):connect(bus:output():audio(channel):name())
end

local processor = ARDOUR.LuaAPI.new_plugin(Session, "Twolobe", ARDOUR.PluginType[format], "")
assert(not processor:isnil(), "Ardour did not find the plugin")
bus:add_processor_by_index(processor, 0, nil, true)
local insert = processor:to_insert()
print("latency=" .. insert:signal_latency())

set_parameters(insert, { ["Mode"] = 1, ["Mute mid"] = 1 })
local automation, control_list = ARDOUR.LuaAPI.plugin_automation(processor, find_parameters(insert)["Side gain"])
control_list:add(Temporal.timepos_t(SAMPLE_RATE // 2), 0, false, true)
control_list:add(Temporal.timepos_t(SAMPLE_RATE), -20, false, true)
local side_port = insert:plugin(0):nth_parameter(find_parameters(insert)["Side gain"], false)
local side_control = insert:to_automatable():automation_control(
  Evoral.Parameter(ARDOUR.AutomationType.PluginAutomation, 0, side_port), false)
side_control:set_automation_state(ARDOUR.AutoState.Play)

track:rec_enable_control():set_value(1, PBD.GroupControlDisposition.NoGroup)
sleep(0.3)
Session:maybe_enable_record(false)
Session:request_roll(ARDOUR.TransportRequestSource.TRS_UI)
repeat sleep(0.1) until Session:transport_sample() > 1.6 * SAMPLE_RATE
Session:request_stop(false, false, ARDOUR.TransportRequestSource.TRS_UI)
sleep(1)

side_control:set_automation_state(ARDOUR.AutoState.Off)
set_parameters(insert, {
  ["Mode"] = 2, ["Swap L/R"] = 1, ["Mid gain"] = -7.5, ["Side gain"] = 4.5, ["Mute mid"] = 1,
  ["Mute side"] = 1, ["Invert mid"] = 1, ["Invert side"] = 1, ["Link"] = 1,
})
-- Ardour's own bypass switch, which it must map to the plugin's Bypass parameter.
insert:enable(false)
sleep(0.3)
Session:save_state("", false, false, false, false, false)

bus, track, processor, insert, automation, control_list, side_control = nil
collectgarbage()
close_session()

select_dummy_backend()
load_session(project_directory, "project")
sleep(0.5)
insert = Session:route_by_name("source"):nth_plugin(0):to_insert()
for name, index in pairs(find_parameters(insert)) do
  print(name .. "=" .. ARDOUR.LuaAPI.get_plugin_insert_param(insert, index, false))
end
insert = nil
collectgarbage()
close_session()
