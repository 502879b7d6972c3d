cmake_minimum_required(VERSION 3.22)
set(CMAKE_BUILD_TYPE Release CACHE STRING "The CMake build type")
project(Twolobe C CXX)

set(CMAKE_CXX_STANDARD 20)
set(CMAKE_INTERPROCEDURAL_OPTIMIZATION ON)
set(CMAKE_POLICY_DEFAULT_CMP0069 NEW) # Extends link-time optimization to DPF's targets.
set(root_directory ${PROJECT_SOURCE_DIR}/../..)

set(dpf_directory /usr/share/dpf)
if(DEFINED ENV{DPF_DIR})
  set(dpf_directory $ENV{DPF_DIR})
endif()
if(NOT EXISTS ${dpf_directory}/distrho/DistrhoPlugin.hpp)
  message(FATAL_ERROR "DPF is not in ${dpf_directory}. Set the DPF_DIR environment variable.")
endif()

add_subdirectory(${dpf_directory} dpf)
add_subdirectory(${root_directory}/engine engine)

dpf_add_plugin(Twolobe TARGETS lv2 vst3 FILES_DSP TwolobePlugin.cpp)
target_include_directories(Twolobe PUBLIC .)
target_link_libraries(Twolobe PUBLIC twolobe_dsp)

file(READ ${root_directory}/package.json package_json)
string(JSON version GET "${package_json}" version)
string(REPLACE "." "," version_numbers ${version})
target_compile_definitions(Twolobe PUBLIC TWOLOBE_VERSION_NUMBERS=${version_numbers})

add_custom_target(copy_bundles ALL
  COMMAND ${CMAKE_COMMAND} -E copy_directory ${PROJECT_BINARY_DIR}/bin ${root_directory}/dist/plugins)
add_dependencies(copy_bundles Twolobe-lv2 Twolobe-vst3)
