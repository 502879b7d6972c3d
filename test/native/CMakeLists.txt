# The programs that the native tests run. A test builds only the target that it needs.
cmake_minimum_required(VERSION 3.22)
project(twolobe_tests CXX)

set(CMAKE_CXX_STANDARD 20)
add_compile_options(-O1 -g1)
if(SANITIZERS)
  # The vptr check misfires on the event emitters that React Native's codegen writes.
  add_compile_options(-fsanitize=${SANITIZERS} -fno-sanitize=vptr -fno-sanitize-recover=all)
  add_link_options(-fsanitize=${SANITIZERS})
endif()
add_subdirectory(../../engine engine)

add_executable(render_processor processor/renderProcessor.cpp)
target_link_libraries(render_processor PRIVATE twolobe_dsp)

if(NOT CMAKE_CROSSCOMPILING)
  find_package(PkgConfig REQUIRED)
  pkg_check_modules(lilv REQUIRED IMPORTED_TARGET lilv-0)
  add_executable(render_lv2 plugin/renderLv2.cpp)
  target_link_libraries(render_lv2 PRIVATE twolobe_dsp PkgConfig::lilv)

  add_executable(print_parameters processor/printParameters.cpp)
  target_link_libraries(print_parameters PRIVATE twolobe_dsp)

  file(GLOB device_test_sources CONFIGURE_DEPENDS device/*.cpp)
  add_executable(device_tests ${device_test_sources})
  target_link_libraries(device_tests PRIVATE twolobe_device)
  # The click filter is a measuring tool that runs 10^11 multiplications for each simulated hour.
  set_source_files_properties(device/ClickMeter.cpp PROPERTIES
    COMPILE_OPTIONS "-O3;-march=native;-fno-sanitize=all")

  add_subdirectory(bridge)
endif()
