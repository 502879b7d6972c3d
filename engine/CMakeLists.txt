# The portable engine, for the desktop plugin, the Android app, the tests and the benchmarks.
cmake_minimum_required(VERSION 3.22)
project(twolobe_engine CXX)

function(add_engine_library name directory)
  file(GLOB sources CONFIGURE_DEPENDS ${directory}/*.cpp)
  add_library(${name} STATIC EXCLUDE_FROM_ALL ${sources})
  target_include_directories(${name} PUBLIC ${CMAKE_CURRENT_SOURCE_DIR})
  target_compile_features(${name} PUBLIC cxx_std_20)
  set_target_properties(${name} PROPERTIES POSITION_INDEPENDENT_CODE ON CXX_VISIBILITY_PRESET hidden)
  # -O3 applies to debug builds too, which must keep up with real time. Without fused multiply-adds,
  # every CPU gives the same bits.
  target_compile_options(${name} PRIVATE -O3 -ffp-contract=off -Wall -Wextra -Werror)
  # 32-byte vectors pass only between always-inlined functions, so their calling convention is unused.
  target_compile_options(${name} PUBLIC -Wno-psabi)
endfunction()

add_engine_library(twolobe_dsp dsp)
add_engine_library(twolobe_device device)
target_link_libraries(twolobe_device PUBLIC twolobe_dsp)
